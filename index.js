import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { compass } from './adapters/phone/compass';
import { databases } from './adapters/phone/databases';
import { createDevice } from './adapters/phone/device';
import { files } from './adapters/phone/files';
import { GoogleMapView } from './adapters/phone/GoogleMapView';
import { locator } from './adapters/phone/locator';
import { settingsStorage } from './adapters/phone/settingsStorage';
import { tileStore } from './adapters/phone/tileStore';
import { connectPublicServices } from './adapters/publicServices';
import { name, version } from './app.json';
import { App } from './src/App';

const ports = {
  ...connectPublicServices(fetch, files, version),
  tileStore,
  databases,
  settingsStorage,
  device: createDevice(version),
  locator,
  compass,
  MapView: GoogleMapView,
};

AppRegistry.registerComponent(name, () => () => createElement(App, { ports }));
