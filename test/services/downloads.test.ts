import { PROVINCES } from '../../src/lib/provinces';
import { countTiles } from '../../src/lib/tiles';
import { at, HOME, NEIGHBOUR, ROAD } from '../support/land';
import { signal } from '../support/scratch';
import { fastForward, launchWorld } from '../support/world';

const TILE = /wmts/;
const pause = ms => jest.advanceTimersByTimeAsync(ms);

let world, home;
beforeEach(async () => {
  jest.useFakeTimers();
  world = await launchWorld();
  home = await world.listed(HOME.code);
});

async function offlineAnswer() {
  world.set({ offline: true });
  const { parcel } = await world.tap(at(1, 150));
  world.set({ offline: false });
  return parcel?.reference;
}

/** Lets `count` tiles through, and hands later ones to `respond`. */
function afterTiles(count, respond) {
  const limit = world.sent(TILE).length + count;
  world.intercept = url =>
    TILE.test(url) && world.sent(TILE).length > limit ? respond() : undefined;
}

async function restart() {
  await world.downloads.restart(world.area().id, false);
  await fastForward(world.downloadsEnded());
}

test('downloads queue, keep the screen awake, and fetch four tiles at a time', async () => {
  let [inFlight, most] = [0, 0];
  afterTiles(0, async () => {
    most = Math.max(most, ++inFlight);
    await new Promise(resolve => setTimeout(resolve, 50));
    inFlight--;
  });
  await world.downloads.start(home, 18, false);
  await world.downloads.start(await world.listed(NEIGHBOUR.code), null, false);
  await pause(200);
  expect(world.areas.store.getState().map(area => area.status)).toEqual(['downloading', 'queued']);
  expect([world.phone.isAwake(), world.areas.answering()]).toEqual([true, []]);

  await fastForward(world.downloadsEnded());
  expect(world.areas.store.getState()).toMatchObject([
    { status: 'ready', imageryZoom: 18, failure: null },
    { status: 'ready', imageryZoom: null },
  ]);
  expect([most, world.tiles.size, world.phone.isAwake()]).toEqual([
    4,
    countTiles(home.bounds, 18),
    false,
  ]);
});

test('a retry reuses the finished parcels and tiles, even after a restart', async () => {
  afterTiles(20, () => new Response('', { status: 429 }));
  expect(await fastForward(world.download(HOME.code, 18))).toMatchObject({
    status: 'failed',
    failure: 'refused',
  });
  expect(await offlineAnswer()).toBeUndefined();

  await world.launch();
  Object.assign(world, { requests: [], intercept: () => undefined });
  await restart();
  expect(world.sent(TILE)).toHaveLength(countTiles(home.bounds, 18) - 20);
  expect(world.sent(/zip$/)).toEqual([]);
  expect(await offlineAnswer()).toBe(ROAD.reference);
});

test('a newer edition marks the area stale; it still answers, and a refresh keeps its imagery', async () => {
  const { copy } = await world.download(HOME.code, 15);
  await world.municipalities.markStale(signal);
  expect(world.area().status).toBe('ready');
  world.publish([{ ...HOME, updated: '2099-01-01' }]);
  await world.municipalities.markStale(signal);
  expect([world.area().status, await offlineAnswer()]).toEqual(['stale', ROAD.reference]);

  world.requests = [];
  await restart();
  expect(world.area()).toMatchObject({ status: 'ready', imageryZoom: 15 });
  expect(world.sent(TILE)).toEqual([]);
  expect(world.areaFiles()).toEqual([`${world.area().copy}.db`]);
  expect(world.area().copy).not.toBe(copy);
});

test.each(['cancel', 'remove'])('%s halfway leaves no rows or files', async action => {
  afterTiles(20, () => new Promise(() => {}));
  await world.downloads.start(home, 18, false);
  await pause(1000);
  expect(world.tiles.size).toBe(20);
  await world.downloads[action](world.area().id);
  expect([
    world.tiles.size,
    world.scratchFiles.size,
    world.areaFiles(),
    world.phone.isAwake(),
  ]).toEqual([0, 0, [], false]);
  expect(
    await world.sql(
      'SELECT id FROM areas UNION ALL SELECT z FROM area_tiles UNION ALL SELECT id FROM leftovers',
    ),
  ).toEqual([]);
});

test('cancelling sharper imagery goes back to the area as it was', async () => {
  const before = await world.download(HOME.code, 15);
  afterTiles(5, () => new Promise(() => {}));
  await world.downloads.start(home, 18, false);
  await pause(1000);
  await world.downloads.cancel(before.id);
  expect(world.area()).toEqual(before);
  expect([world.tiles.size, world.areaFiles().length]).toEqual([countTiles(home.bounds, 15), 1]);
});

test('losing Wi-Fi halfway waits until mobile data is allowed', async () => {
  afterTiles(5, () => world.set({ mobileData: true }));
  await world.downloads.start(home, 18, false);
  await pause(60_000);
  expect(world.sent(TILE)).toHaveLength(6);
  expect(world.downloads.store.getState()).toMatchObject([{ stage: 'waiting' }]);

  world.downloads.allowMobileData(world.area().id);
  await fastForward(world.downloadsEnded());
  expect(world.area().status).toBe('ready');
});

test('a download cut off in the background carries on in the foreground', async () => {
  afterTiles(5, () => {
    world.set({ inBackground: true });
    throw new Error('suspended');
  });
  await world.downloads.start(home, 16, false);
  await pause(600_000);
  world.intercept = () => undefined;
  world.set({ inBackground: false });
  await fastForward(world.downloadsEnded());
  expect(world.area()).toMatchObject({ status: 'ready', failure: null });
});

test('a download stops before the disk is too full to record a track', async () => {
  world.ports.device.freeBytes = async () => 50e6 + 100;
  expect(await world.download()).toMatchObject({ status: 'failed', failure: 'diskFull' });
  expect(world.areaFiles()).toEqual([]);

  world.ports.device.freeBytes = async () => 60e6 - world.tiles.size * 1e6;
  expect(await world.download(HOME.code, 18)).toMatchObject({
    status: 'failed',
    failure: 'diskFull',
  });
  expect(world.tiles.size).toBeLessThan(15);
});

test('a province lists the municipalities of all its offices, in order', async () => {
  world.publish([
    { ...HOME, code: '11042', name: 'ZAHARA' },
    { ...HOME, code: '53020', name: 'JEREZ DE LA FRONTERA' },
  ]);
  const listed = await world.municipalities.listFor(
    PROVINCES.find(({ name }) => name === 'Cádiz'),
    signal,
  );
  expect(listed.map(({ name }) => name)).toEqual(['Jerez de la Frontera', 'Zahara']);
});
