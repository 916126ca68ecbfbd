import type { CadastreClient } from './cadastre';
import type { Databases } from './database';
import type { Device, SettingsStorage } from './device';
import type { Gazetteer } from './gazetteer';
import type { Compass, Locator } from './location';
import type { MapView } from './mapView';
import type { BaseMaps, TileStore } from './tiles';

/** Everything that an entry point hands to the app. */
export interface Ports {
  cadastre: CadastreClient;
  gazetteer: Gazetteer;
  baseMaps: BaseMaps;
  tileStore: TileStore;
  databases: Databases;
  settingsStorage: SettingsStorage;
  device: Device;
  locator: Locator;
  compass: Compass;
  MapView: MapView;
}
