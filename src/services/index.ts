import { createAreaStore } from '../offline/areas';
import { createTileIndex } from '../offline/areaTiles';
import { openCellCache } from '../offline/cellCache';
import { openLandUses } from '../offline/landUses';
import { MAIN_MIGRATIONS } from '../offline/migrations';
import { createRecordStore } from '../offline/records';
import { openMigrated } from '../offline/sql';
import { createTrackStore } from '../offline/tracks';
import type { Ports } from '../ports';
import { createAreaBuilder } from './areas/areaBuilder';
import { openAreaLibrary } from './areas/areaLibrary';
import { createDownloadQueue } from './areas/downloadQueue';
import { createImageryFetcher } from './areas/imagery';
import { createMunicipalityDirectory } from './areas/municipalityDirectory';
import { createPositioning } from './field/positioning';
import { openRecorder } from './field/recorder';
import { createSurveyor } from './field/surveyor';
import { createCellLoader } from './parcels/cellLoader';
import { createCoverage } from './parcels/coverage';
import { createHeldParcels } from './parcels/heldParcels';
import { createLocalAnswers } from './parcels/localAnswers';
import { createLookup } from './parcels/lookup';
import { createViewShapes } from './parcels/viewShapes';
import { openSettings } from './settings';
import { createWakeLock } from './wakeLock';

/** Builds every service once, over the ports that an entry point handed in. */
export async function startServices(ports: Omit<Ports, 'MapView'>) {
  const { cadastre, databases, device, tileStore, baseMaps } = ports;
  const database = await openMigrated(databases, 'vereda', MAIN_MIGRATIONS);
  const [settings, areas, cellCache, landUses] = await Promise.all([
    openSettings(ports.settingsStorage, device.languageTag),
    openAreaLibrary({ store: createAreaStore(database), databases, tileStore }),
    openCellCache(databases),
    openLandUses(database),
  ]);
  const records = createRecordStore(database);
  const tracks = createTrackStore(database);
  const tileIndex = createTileIndex(database);
  const wakeLock = createWakeLock(device);

  const held = createHeldParcels({ areas, cellCache, landUses });
  const coverage = createCoverage(held, cellCache);
  const cells = createCellLoader({ cadastre, device, cellCache, held });
  const local = createLocalAnswers({ held, coverage, records });

  const fetchImagery = createImageryFetcher({ baseMaps, tileStore, tileIndex });
  const buildArea = createAreaBuilder({ cadastre, device, areas, tileIndex, fetchImagery });

  // If this fails, the next download removes the same file.
  cadastre.clearDownload().catch(() => {});

  const positioning = createPositioning(ports.locator, device.presence);
  const survey = createSurveyor({ held, coverage, cells, positioning });

  return {
    settings,
    wakeLock,
    held,
    coverage,
    cells,
    shapesFor: createViewShapes(held),
    newLookup: () => createLookup({ cadastre, device, local }),
    areas,
    municipalities: createMunicipalityDirectory(cadastre, areas),
    downloads: createDownloadQueue({ device, areas, buildArea, wakeLock }),
    positioning,
    survey,
    tracks,
    recorder: await openRecorder({
      tracks,
      positioning,
      survey,
      wakeLock,
      presence: device.presence,
    }),
  };
}

export type Services = Awaited<ReturnType<typeof startServices>>;
