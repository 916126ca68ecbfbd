import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Connection, Observable } from '../../src/ports/device';

function toConnection({
  type,
  isConnected,
  isInternetReachable,
  details,
}: NetInfoState): Connection {
  // With the probe off, iOS always calls the internet unreachable. Null means not yet known.
  if (isConnected === false || (Platform.OS === 'android' && isInternetReachable === false)) {
    return 'offline';
  }
  return ['wifi', 'ethernet'].includes(type) && !details?.isConnectionExpensive
    ? 'wifi'
    : 'metered';
}

export function watchConnection(): Observable<Connection> {
  // The probe would call Google every minute. Configuring drops listeners, so it comes first.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // Until the phone answers, lookups may go ahead and downloads must ask.
  const connection = createStore<Connection>(() => 'metered');
  NetInfo.addEventListener(state => connection.setState(toConnection(state)));
  return connection;
}
