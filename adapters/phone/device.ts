import { getFSInfo } from '@dr.pogodin/react-native-fs';
import Clipboard from '@react-native-clipboard/clipboard';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { AppState, BackHandler, Linking } from 'react-native';
import { getLocales } from 'react-native-localize';
import { createStore } from 'zustand/vanilla';
import type { Device, Presence } from '../../src/ports/device';
import { watchConnection } from './connection';

export function createDevice(appVersion: string): Device {
  const presence = createStore<Presence>(() => 'foreground');
  AppState.addEventListener('change', state => {
    // 'inactive' is only a system prompt or the app switcher passing over.
    if (state === 'active' || state === 'background') {
      presence.setState(state === 'active' ? 'foreground' : 'background');
    }
  });

  return {
    appVersion,
    languageTag: getLocales()[0]?.languageTag ?? 'es',
    connection: watchConnection(),
    presence,
    freeBytes: async () => (await getFSInfo()).freeSpace,
    copy: text => Clipboard.setString(text),
    openLink: url => Linking.openURL(url),
    setKeepAwake: awake => (awake ? activateKeepAwake() : deactivateKeepAwake()),
    onBack(handle) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handle();
        return true;
      });
      return () => subscription.remove();
    },
  };
}
