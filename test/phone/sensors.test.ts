import NetInfo from '@react-native-community/netinfo';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import CompassHeading from 'react-native-compass-heading';
import Geolocation from 'react-native-geolocation-service';
import { compass } from '../../adapters/phone/compass';
import { createDevice } from '../../adapters/phone/device';
import { locator } from '../../adapters/phone/locator';
import { settingsStorage } from '../../adapters/phone/settingsStorage';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-compass-heading', () => ({
  start: jest.fn(async () => true),
  stop: jest.fn(async () => {}),
}));
jest.mock('react-native-geolocation-service', () => ({
  watchPosition: jest.fn(() => 0),
  clearWatch: jest.fn(),
  requestAuthorization: jest.fn(),
}));
jest.mock('react-native-localize', () => ({ getLocales: () => [{ languageTag: 'gl-ES' }] }));

const on = platform => jest.replaceProperty(Platform, 'OS', platform);
const UNKNOWN = { speedMps: null, course: null, altitude: null };

test.each([
  ['ios', { speed: -1, heading: -1, altitude: 0, altitudeAccuracy: -1 }, [UNKNOWN]],
  [
    'ios',
    { speed: 0, heading: 0, altitude: 1000, altitudeAccuracy: 8 },
    [{ speedMps: 0, course: 0, altitude: { metres: 1000, above: 'sea' } }],
  ],
  ['ios', { accuracy: -1 }, []],
  ['android', { speed: 0, heading: 0, altitude: 0 }, [UNKNOWN]],
  [
    'android',
    { speed: 2, heading: 90, altitude: 1045 },
    [{ time: 12, speedMps: 2, course: 90, altitude: { metres: 1045, above: 'ellipsoid' } }],
  ],
])('on %s, the position %j is read rightly', (platform, coords, expected) => {
  on(platform);
  const fixes = [];
  const stop = locator.watch(fix => fixes.push(fix), jest.fn());
  Geolocation.watchPosition.mock.lastCall[0]({
    timestamp: 12.25,
    coords: { latitude: 40, longitude: -3, accuracy: 5, ...coords },
  });
  expect(fixes).toMatchObject(expected);
  expect(Geolocation.watchPosition.mock.lastCall[2]).toMatchObject({
    distanceFilter: 0,
    enableHighAccuracy: true,
    forceLocationManager: true,
  });
  stop();
  expect(Geolocation.clearWatch).toHaveBeenLastCalledWith(0);
});

test.each([
  ['android', 1, 1],
  ['android', 2, 1],
  ['android', 3, 0],
  ['ios', 1, 1],
  ['ios', 2, 0],
])('on %s, error %i reports location as off %i times', (platform, code, times) => {
  on(platform);
  const onSwitchedOff = jest.fn();
  locator.watch(jest.fn(), onSwitchedOff);
  Geolocation.watchPosition.mock.lastCall[1]({ code });
  expect(onSwitchedOff).toHaveBeenCalledTimes(times);
});

test('access is asked for the foreground only, and approximate access counts', async () => {
  on('ios');
  Geolocation.requestAuthorization.mockResolvedValue('disabled');
  expect(await locator.requestAccess()).toBe(false);
  expect(Geolocation.requestAuthorization).toHaveBeenCalledWith('whenInUse');
  on('android');
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async ([fine, coarse]) => ({ [fine]: 'denied', [coarse]: 'granted' }));
  expect(await locator.requestAccess()).toBe(true);
});

test('a negative heading is wrapped, and the compass stops', () => {
  const onHeading = jest.fn();
  const stop = compass.watch(onHeading);
  CompassHeading.start.mock.lastCall[1]({ heading: -30 });
  stop();
  expect([onHeading.mock.calls, CompassHeading.stop.mock.calls]).toEqual([[[330]], [[]]]);
});

test.each([
  [
    'ios',
    { type: 'unknown', isConnected: null, isInternetReachable: null, details: null },
    'metered',
  ],
  ['ios', { type: 'wifi', isConnected: true, isInternetReachable: false, details: {} }, 'wifi'],
  ['ios', { type: 'none', isConnected: false, details: null }, 'offline'],
  [
    'android',
    { type: 'wifi', isConnected: true, isInternetReachable: false, details: {} },
    'offline',
  ],
  [
    'android',
    {
      type: 'wifi',
      isConnected: true,
      isInternetReachable: true,
      details: { isConnectionExpensive: true },
    },
    'metered',
  ],
])('on %s, the connection %j is %s', (platform, state, expected) => {
  on(platform);
  const { connection } = createDevice('1');
  NetInfo.addEventListener.mock.lastCall[0](state);
  expect(connection.getState()).toBe(expected);
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('a system prompt is not leaving the app', () => {
  const { presence } = createDevice('1');
  const seen = ['inactive', 'background', 'inactive', 'active'].map(state => {
    AppState.addEventListener.mock.lastCall[1](state);
    return presence.getState();
  });
  expect(seen).toEqual(['foreground', 'background', 'background', 'foreground']);
});

test('settings are read back', async () => {
  expect(await settingsStorage.read()).toBeNull();
  await settingsStorage.write('{"language":"es"}');
  expect(await settingsStorage.read()).toBe('{"language":"es"}');
});
