import { Linking, PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { type GeoPosition } from 'react-native-geolocation-service';
import type { Fix } from '../../src/lib/fix';
import type { Locator } from '../../src/ports/location';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const DENIED = 1;
const UNAVAILABLE = 2;

const isAndroid = () => Platform.OS === 'android';

/** An unknown value is 0 on Android and negative on iOS. */
const known = (value: number | null = null) =>
  value === null || value < 0 || (isAndroid() && value === 0) ? null : value;

function toFix({ coords, timestamp }: GeoPosition): Fix | null {
  const accuracyM = known(coords.accuracy);
  const hasAltitude = isAndroid() ? coords.altitude !== 0 : known(coords.altitudeAccuracy) !== null;
  return accuracyM === null
    ? null
    : {
        latitude: coords.latitude,
        longitude: coords.longitude,
        accuracyM,
        time: Math.round(timestamp),
        altitude:
          hasAltitude && coords.altitude !== null
            ? { metres: coords.altitude, above: isAndroid() ? 'ellipsoid' : 'sea' }
            : null,
        speedMps: known(coords.speed),
        course: known(coords.heading),
      };
}

export const locator: Locator = {
  async requestAccess() {
    if (!isAndroid()) {
      return (await Geolocation.requestAuthorization('whenInUse')) === 'granted';
    }
    return Object.values(await PermissionsAndroid.requestMultiple([FINE, COARSE])).includes(
      'granted',
    );
  },

  watch(onFix, onSwitchedOff) {
    const id = Geolocation.watchPosition(
      position => {
        const fix = toFix(position);
        if (fix) {
          onFix(fix);
        }
      },
      ({ code }) => {
        // On iOS, "unavailable" only means that there is no fix yet.
        if (code === DENIED || (code === UNAVAILABLE && isAndroid())) {
          onSwitchedOff();
        }
      },
      // The system's own provider needs no Google account, dialog or network.
      {
        enableHighAccuracy: true,
        distanceFilter: 0,
        interval: 1000,
        fastestInterval: 1000,
        forceLocationManager: true,
      },
    );
    return () => Geolocation.clearWatch(id);
  },

  async openSettings() {
    const isOnlySwitchedOff = isAndroid() && (await PermissionsAndroid.check(FINE));
    await (isOnlySwitchedOff
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings());
  },
};
