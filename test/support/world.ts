import { readdirSync } from 'node:fs';
import { connectPublicServices } from '../../adapters/publicServices';
import { createMemoryFiles } from '../../dev/phone/memoryFiles';
import { createSimulatedPhone } from '../../dev/phone/simulatedPhone';
import { createLand } from '../../dev/server/land';
import { serveLand } from '../../dev/server/standInServices';
import { startServices } from '../../src/services';
import { createMemoryTileStore } from '../stand-ins/memoryTileStore';
import { createSqliteDatabases } from '../stand-ins/sqliteDatabases';
import { HOME, NEIGHBOUR } from './land';
import { scratchFolder, signal } from './scratch';

export const JPEG = new Uint8Array([0xff, 0xd8, 1, 2, 3, 0xff, 0xd9]);

export const until = (store, isDone) =>
  new Promise(resolve => {
    const check = state => isDone(state) && (stop(), resolve(state));
    const stop = store.subscribe(check);
    check(store.getState());
  });

/** The real services and clients, on a simulated phone whose storage outlives each launch. */
export function createWorld(municipalities = [HOME, NEIGHBOUR]) {
  const world = {
    folder: scratchFolder(),
    tiles: new Map(),
    scratchFiles: new Map(),
    storedSettings: null,
    requests: [],
    /** May answer a request in place of the stand-in server. */
    intercept: (_url, _init) => undefined,
    publish: edition => (world.serve = serveLand(createLand(edition))),
    sent: pattern => world.requests.filter(({ url }) => pattern.test(url)),
    areaFiles: () => readdirSync(world.folder).filter(name => name.startsWith('area-')),
    sql: async query => (await createSqliteDatabases(world.folder).open('vereda')).query(query),

    newPorts(wrapFiles = files => files) {
      const phone = createSimulatedPhone(async (url, init) => {
        world.requests.push({ url, time: Date.now(), ...init });
        return (
          (await world.intercept(url, init)) ??
          (url.includes('/wmts/')
            ? new Response(JPEG)
            : world.serve(new URL(url), init.headers['User-Agent']))
        );
      });
      world.phone = phone;
      world.set = phone.conditions.setState;
      return (world.ports = {
        ...connectPublicServices(
          phone.fetch,
          wrapFiles(createMemoryFiles(phone.fetch, world.scratchFiles)),
          '1.0.0',
        ),
        tileStore: createMemoryTileStore(world.tiles),
        databases: createSqliteDatabases(world.folder),
        settingsStorage: {
          read: async () => world.storedSettings,
          write: async text => (world.storedSettings = text),
        },
        device: {
          ...phone.device,
          appVersion: '1.0.0',
          languageTag: 'en-GB',
          copy: jest.fn(),
          openLink: jest.fn(async () => {}),
        },
        locator: phone.locator,
        compass: phone.compass,
      });
    },

    launch: async (ports = world.newPorts()) => Object.assign(world, await startServices(ports)),

    listed: async code =>
      (await world.ports.cadastre.municipalitiesOf(code.slice(0, 2), signal)).find(
        each => each.code === code,
      ),
    area: (code = municipalities[0].code) =>
      world.areas.store.getState().find(area => area.municipalityCode === code),
    downloadsEnded: () => until(world.downloads.store, queue => queue.length === 0),

    async download(code = municipalities[0].code, zoom = null) {
      await world.downloads.start(await world.listed(code), zoom, false);
      await world.downloadsEnded();
      return world.area(code);
    },

    async ask(question) {
      const lookup = world.newLookup();
      await lookup.ask(question);
      return lookup.store.getState();
    },
    tap: (point, reachM = 0) => world.ask({ spot: { point, reachM } }),
  };
  world.publish(municipalities);
  return world;
}

export const launchWorld = (municipalities?) => createWorld(municipalities).launch();

/** Lets fake time run until the work is done. */
export async function fastForward(work) {
  let isDone = false;
  work.then(
    () => (isDone = true),
    () => (isDone = true),
  );
  while (!isDone) {
    await jest.advanceTimersByTimeAsync(100);
  }
  return work;
}
