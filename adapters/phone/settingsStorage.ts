// The default store, unlike the named ones, is left out of iOS backups.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SettingsStorage } from '../../src/ports/device';

const KEY = 'settings';

export const settingsStorage: SettingsStorage = {
  read: () => AsyncStorage.getItem(KEY),
  write: text => AsyncStorage.setItem(KEY, text),
};
