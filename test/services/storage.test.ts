import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import fc from 'fast-check';
import { NO_DETAILS } from '../../src/lib/parcel';
import { CELL_LIFETIME_MS, MOST_CELLS, openCellCache } from '../../src/offline/cellCache';
import { MAIN_MIGRATIONS } from '../../src/offline/migrations';
import { createRecordStore } from '../../src/offline/records';
import { openMigrated } from '../../src/offline/sql';
import { createSqliteDatabases } from '../stand-ins/sqliteDatabases';
import { at, numbered, ROAD } from '../support/land';
import { scratchFolder, SEEDED } from '../support/scratch';
import { createWorld, launchWorld } from '../support/world';

afterEach(() => jest.useRealTimers());

test('what version 1.0.0 stored opens whole', async () => {
  const world = createWorld();
  cpSync(`${__dirname}/../fixtures/1.0.0`, world.folder, { recursive: true });
  world.storedSettings = readFileSync(`${world.folder}/settings.json`, 'utf8');
  await world.launch();
  world.set({ offline: true });

  expect(world.settings.store.getState()).toMatchObject({
    disclaimerAccepted: true,
    baseLayer: 'topo',
    overlayOn: false,
    overlayOpacity: 35,
    classColouring: false,
    coordFormat: 'utm',
    language: 'es',
    lastView: { zoom: 16 },
  });
  const [track] = await world.tracks.saved();
  expect(track).toMatchObject({
    name: 'Cañada & río <1/2>',
    distanceM: expect.closeTo(100, 0),
    durationS: 50,
    metresByGround: { road: expect.closeTo(100, 0) },
  });
  expect(await world.tracks.pointsOf(track.id)).toHaveLength(6);
  expect(world.recorder.store.getState()).toMatchObject({
    track: { state: 'paused' },
    trail: [{ line: { length: 3 } }],
  });
  expect(world.area()).toMatchObject({ name: 'Peñas de Arriba', status: 'ready', imageryZoom: 15 });
  expect(world.area('28080')).toMatchObject({ status: 'failed', failure: 'notZip' });
  expect((await world.tap(at(-2, 50))).parcel).toMatchObject({
    reference: numbered(9020),
    origin: 'download',
    placeName: 'Arroyo',
    landUse: { code: 'HG' },
  });
  expect((await world.tap(at(200, 300))).parcel).toMatchObject({
    reference: numbered(1, '28080'),
    origin: 'cache',
  });
});

test('migrations run once, in order, and a failing one changes nothing', async () => {
  const databases = createSqliteDatabases(scratchFolder());
  const steps = [['CREATE TABLE t (a)', 'INSERT INTO t VALUES (1)'], ['UPDATE t SET a = a + 1']];
  await openMigrated(databases, 'a', steps.slice(0, 1));
  await expect(openMigrated(databases, 'a', [...steps, ['nonsense']])).rejects.toBeDefined();
  await openMigrated(databases, 'a', steps);
  expect(await (await openMigrated(databases, 'a', steps)).query('SELECT a FROM t')).toEqual([
    { a: 2 },
  ]);
});

test('the cache holds the 500 records used last, whatever the order of use', async () => {
  const uses = fc.array(
    fc.tuple(fc.boolean(), fc.oneof(fc.nat(20), fc.integer({ min: 495, max: 530 }))),
    { minLength: 30, maxLength: 80 },
  );
  await fc.assert(
    fc.asyncProperty(uses, async later => {
      const database = await openMigrated(
        createSqliteDatabases(scratchFolder()),
        'a',
        MAIN_MIGRATIONS,
      );
      const records = createRecordStore(database);
      let expected = [];
      for (const [isSave, number] of [
        ...Array.from({ length: 500 }, (_, each) => [true, each]),
        ...later,
      ]) {
        const reference = numbered(number);
        await (isSave
          ? records.save({ ...NO_DETAILS, reference, shape: null, dataDate: 0 })
          : records.markUsed(reference));
        if (isSave || expected.includes(reference)) {
          expected = [...expected.filter(other => other !== reference), reference].slice(-500);
        }
      }
      expect(
        (await database.query('SELECT reference FROM records ORDER BY last_use')).map(
          row => row.reference,
        ),
      ).toEqual(expected);
    }),
    { ...SEEDED, numRuns: 8 },
  );
});

test('fetched cells are bounded, survive a restart and expire', async () => {
  jest.useFakeTimers();
  const databases = createSqliteDatabases(scratchFolder());
  const first = await openCellCache(databases);
  for (let cell = 0; cell <= MOST_CELLS; cell++) {
    await first.put(cell, [ROAD]);
  }
  const cache = await openCellCache(databases);
  expect([0, 1].map(cache.fetchedAt)).toEqual([undefined, Date.now()]);
  expect(await cache.file.entriesFor(ROAD.reference)).toHaveLength(MOST_CELLS);

  jest.advanceTimersByTime(CELL_LIFETIME_MS);
  expect(cache.fetchedAt(1)).toBeUndefined();
  await cache.put(1, []);
  expect(await cache.file.entriesFor(ROAD.reference)).toEqual([]);
});

test('a damaged cache of cells does not stop the app', async () => {
  const world = createWorld();
  writeFileSync(`${world.folder}/outline-cache.db`, 'not a database, by any reading of it');
  expect((await (await world.launch()).tap(at(1, 1))).parcel.reference).toBe(ROAD.reference);
});

test('the last of a burst of settings is the one kept', async () => {
  const world = await launchWorld();
  await Promise.all([5, 10, 15].map(overlayOpacity => world.settings.change({ overlayOpacity })));
  expect((await world.launch()).settings.store.getState().overlayOpacity).toBe(15);
});
