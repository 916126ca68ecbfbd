import 'maplibre-gl/dist/maplibre-gl.css';
import './preview.css';
import { createRoot } from 'react-dom/client';
import { connectPublicServices } from '../adapters/publicServices';
import { version } from '../app.json';
import { App } from '../src/App';
import type { Ports } from '../src/ports';
import { ControlPanel } from './browser/ControlPanel';
import { createMapLibreView } from './browser/MapLibreView';
import { exposePreview } from './browser/previewApi';
import { cacheTileStore, readStoredTile } from './browser/tileStore';
import { startWasmDatabases } from './browser/wasmDatabases';
import { createMemoryFiles } from './phone/memoryFiles';
import { createSimulatedPhone } from './phone/simulatedPhone';
import { viaGateway } from './server/gateway';

const phone = createSimulatedPhone((url, init) => fetch(viaGateway(url), init));

async function createPorts(): Promise<Ports> {
  const map = createMapLibreView(
    (url, signal) => readStoredTile(url) ?? phone.fetch(url, { signal }),
  );
  const ports: Ports = {
    ...connectPublicServices(phone.fetch, createMemoryFiles(phone.fetch), version),
    tileStore: cacheTileStore,
    databases: await startWasmDatabases(),
    settingsStorage: {
      read: async () => localStorage.getItem('settings'),
      write: async text => localStorage.setItem('settings', text),
    },
    device: {
      ...phone.device,
      appVersion: version,
      languageTag: navigator.language,
      copy: text => navigator.clipboard.writeText(text).catch(console.warn),
      async openLink(url) {
        window.open(url, '_blank', 'noopener');
      },
    },
    locator: phone.locator,
    compass: phone.compass,
    MapView: map.MapView,
  };
  exposePreview(phone, map.onScreen, ports);
  return ports;
}

const rootAt = (id: string) => createRoot(document.getElementById(id) as HTMLElement);

// Escape stands for Android's back button. An open dialog handles it by itself.
window.addEventListener(
  'keydown',
  ({ key }) => key === 'Escape' && !document.querySelector('[aria-modal]') && phone.pressBack(),
);

rootAt('controls').render(<ControlPanel phone={phone} isLive={import.meta.env.MODE === 'live'} />);
createPorts().then(
  ports => rootAt('phone').render(<App ports={ports} />),
  (error: Error) => rootAt('phone').render(<p role="alert">{error.message}</p>),
);
