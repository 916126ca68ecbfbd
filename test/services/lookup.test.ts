import { rmSync } from 'node:fs';
import { NO_DETAILS } from '../../src/lib/parcel';
import { checkLetters } from '../../src/lib/reference';
import { createRecordStore } from '../../src/offline/records';
import { createFixedCadastre } from '../stand-ins/fixedCadastre';
import { at, HOME, NEIGHBOUR, numbered, parcelOf, plot, ROAD } from '../support/land';
import { createWorld, launchWorld, until } from '../support/world';

const ON_ROAD = at(1.5, 150);
const spot = point => ({ spot: { point, reachM: 0 } });

describe('online', () => {
  test('the class shows with the first answer, and the rest fills in', async () => {
    const lookup = (await launchWorld()).newLookup();
    const seen = [];
    lookup.store.subscribe(
      ({ parcel }) =>
        parcel && seen.push([parcel.reference, parcel.placeName, !!parcel.shape].join()),
    );
    await lookup.ask(spot(ON_ROAD));
    expect([...new Set(seen)]).toEqual([
      `${ROAD.reference},,false`,
      `${ROAD.reference},El Camino,false`,
      `${ROAD.reference},El Camino,true`,
    ]);
    expect(lookup.store.getState()).toMatchObject({
      busy: false,
      failure: null,
      parcel: { origin: 'online', municipality: 'Peñas de Arriba' },
    });
  });

  test.each([
    [/RCCOOR/, null],
    [/DNPRC/, { reference: ROAD.reference, placeName: null }],
    [/GetParcel/, { reference: ROAD.reference, placeName: 'El Camino' }],
  ])('when %s is refused, what is known is kept', async (failing, parcel) => {
    const world = await launchWorld();
    world.intercept = url => (failing.test(url) ? new Response('', { status: 403 }) : undefined);
    expect(await world.tap(ON_ROAD)).toMatchObject({ failure: 'refused', absence: null, parcel });
  });

  test('a late answer never replaces a newer one', async () => {
    const world = createWorld();
    const cadastre = createFixedCadastre();
    const lookup = (await world.launch({ ...world.newPorts(), cadastre })).newLookup();
    cadastre.delayMs = 100;
    const older = lookup.ask(spot(ON_ROAD));
    await new Promise(setImmediate);
    cadastre.delayMs = 0;
    await Promise.all([older, lookup.ask(spot(at(900, 900)))]);
    expect(lookup.store.getState()).toMatchObject({
      parcel: null,
      absence: 'noParcel',
      failure: null,
    });
  });

  test.each([
    ['noParcel', spot(at(-100, 300))],
    ['foral', spot({ latitude: 42.81, longitude: -1.64 })],
    ['outsideSpain', spot({ latitude: 48.85, longitude: 2.35 })],
    ['unknownReference', { reference: numbered(999) }],
  ])('%s is told apart', async (absence, question) => {
    expect(await (await launchWorld()).ask(question)).toMatchObject({
      absence,
      parcel: null,
      failure: null,
    });
  });
});

describe('with a download', () => {
  let world;
  beforeEach(async () => {
    world = await launchWorld();
    await world.download();
  });

  test('offline taps are exact for holes, pieces and overlapping municipalities', async () => {
    await world.download(NEIGHBOUR.code);
    await world.launch();
    world.set({ offline: true });
    const answers = await Promise.all(
      [ON_ROAD, at(120, 100), at(99, 100), at(-50, 50), at(-50, 350), at(200, 300)].map(point =>
        world.tap(point),
      ),
    );
    expect(answers.map(({ parcel }) => parcel.reference)).toEqual([
      ROAD.reference,
      '000700100VK37F',
      numbered(45),
      numbered(7),
      numbered(7),
      numbered(1, '28080'),
    ]);
    expect(answers[1].parcel).toMatchObject({
      origin: 'download',
      municipality: 'Peñas de Arriba',
      municipalityCode: '28079',
      dataDate: Date.UTC(2026, 1, 21),
    });
    expect(answers[3].parcel.shape.outline).toHaveLength(2);
    expect(answers[3].parcel.areaM2).toBe(HOME.parcels[4].areaM2 + HOME.parcels[6].areaM2);
  });

  test('offline, a street has no parcel but the neighbour inside the box is not downloaded', async () => {
    world.set({ offline: true });
    const answers = await Promise.all(
      [at(-150, 300), at(200, 300), at(20, 220), at(9000, 0)].map(point => world.tap(point)),
    );
    expect(answers.map(({ absence }) => absence)).toEqual([
      'noParcel',
      'notDownloaded',
      'notDownloaded',
      'notDownloaded',
    ]);
  });

  test.each([spot(ON_ROAD), { reference: ROAD.reference }])(
    '%j answers at once while every request hangs',
    async question => {
      world.set({ deadSignal: true });
      const lookup = world.newLookup();
      lookup.ask(question);
      expect(await until(lookup.store, state => state.parcel)).toMatchObject({
        busy: true,
        parcel: { reference: ROAD.reference, origin: 'download' },
      });
      lookup.close();
    },
  );

  test('a failing cadastre gives the error and the downloaded answer', async () => {
    world.set({ failingCadastre: true });
    expect(await world.tap(ON_ROAD)).toMatchObject({
      failure: 'unavailable',
      parcel: { origin: 'download' },
    });
  });

  test('a near miss answers with the parcel under it, and offers the thin ones', async () => {
    const { parcel, neighbours } = await world.tap(at(8, 50), 10);
    expect(parcel.reference).toBe(numbered(45));
    expect(neighbours.map(each => [each.reference, Math.round(each.distanceM)])).toEqual([
      [numbered(45), 0],
      [ROAD.reference, 5],
      [numbered(9020), 8],
    ]);
    expect((await world.tap(at(8, 50), 4)).neighbours).toHaveLength(1);
  });

  test('the cadastre’s newer parcel replaces the downloaded one', async () => {
    world.publish([{ ...HOME, parcels: [plot(numbered(46), [0, 0, 50, 400])] }]);
    expect((await world.tap(ON_ROAD)).parcel).toMatchObject({
      reference: numbered(46),
      shape: { reference: numbered(46) },
      landUse: null,
    });
  });

  test('a lost file is an error offline, and no obstacle online', async () => {
    rmSync(`${world.folder}/${world.areaFiles()[0]}`);
    await world.launch();
    expect((await world.tap(at(50, 50))).parcel.reference).toBe(numbered(45));
    world.set({ offline: true });
    expect(await world.tap(ON_ROAD)).toMatchObject({ failure: 'storage', absence: null });
  });
});

describe('the record cache', () => {
  const filler = number => ({
    ...NO_DETAILS,
    reference: numbered(number),
    shape: null,
    dataDate: 0,
  });

  test('answers offline after a restart, only inside the outline', async () => {
    const world = await launchWorld();
    await world.tap(at(50, 50));
    await world.launch();
    world.set({ offline: true });
    expect((await world.tap(at(300, 150))).parcel).toMatchObject({
      reference: numbered(45),
      origin: 'cache',
      landUse: { code: 'E-' },
    });
    expect((await world.tap(at(120, 100))).absence).toBe('notDownloaded');
  });

  test('never gives one unit’s address for another', async () => {
    const world = await launchWorld();
    const [first, second] = ['0001', '0002']
      .map(unit => `000700100VK37F${unit}`)
      .map(stem => stem + checkLetters(stem));
    await world.ask({ reference: first });
    world.set({ offline: true });
    expect((await world.ask({ reference: first })).parcel.fullReference).toBe(first);
    expect((await world.ask({ reference: second })).parcel).toMatchObject({
      fullReference: null,
      officialAddress: null,
    });
  });

  test('forgets a stream’s record but not that it is a stream', async () => {
    const world = await launchWorld();
    await world.download();
    await world.tap(at(-2, 50));
    expect(await world.sql('SELECT parcel_class FROM records')).toEqual([{ parcel_class: 'road' }]);
    const records = createRecordStore(await world.ports.databases.open('vereda'));
    for (let number = 1000; number < 1500; number++) {
      await records.save(filler(number));
    }
    await world.launch();
    world.set({ offline: true });
    expect((await world.tap(at(-2, 50))).parcel).toMatchObject({
      placeName: null,
      landUse: { code: 'HG' },
    });
    expect(world.held.verdictFor(numbered(9020)).shown).toBe('water');
  });
});

test('a parcel larger than Android’s cursor window is read whole', async () => {
  const ring = Array.from({ length: 100_000 }, (_, step) =>
    [Math.cos, Math.sin].map(wave => 500 * wave((step / 100_000) * 2 * Math.PI)),
  );
  const world = await launchWorld([{ ...HOME, parcels: [parcelOf(numbered(1), [ring])] }]);
  await world.download();
  await world.tap(at(0, 0));
  world.set({ offline: true });
  expect((await world.tap(at(0, 0))).parcel.shape.outline[0][0]).toHaveLength(100_001);
});
