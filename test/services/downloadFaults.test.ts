import { writeGml, zipMunicipality } from '../../dev/server/gml';
import { countTiles } from '../../src/lib/tiles';
import { at, HOME, numbered, plot } from '../support/land';
import { fastForward, launchWorld } from '../support/world';

// Enough parcels for more than one batch, so that half an import can be told from a whole one.
const PARCELS = 340;
function edition(firstNumber, updated) {
  const parcels = Array.from({ length: PARCELS }, (_, index) =>
    plot(numbered(firstNumber + index), [index, 0, index + 1, 10]),
  );
  return { ...HOME, updated, parcels, zip: zipMunicipality(HOME.code, writeGml(parcels, 4326)) };
}
const OLD = edition(1, '2026-02-21');
const NEW = edition(1001, '2026-08-21');

/** Ports on which one step fails; or, in a crash, on which nothing answers from that step on. */
function sabotage(world, failingStep, isCrash) {
  const progress = { steps: 0, isArmed: false, wasReached: false };
  async function step() {
    if (progress.isArmed && ++progress.steps >= failingStep && (isCrash || !progress.wasReached)) {
      progress.wasReached = true;
      await (isCrash ? new Promise(() => {}) : Promise.reject(new Error('sabotaged')));
    }
  }
  const guarded = (port, ...names) => ({
    ...port,
    ...Object.fromEntries(
      names.map(name => [name, (...values) => step().then(() => port[name](...values))]),
    ),
  });

  world.intercept = step;
  const ports = world.newPorts(files => guarded(files, 'size', 'read', 'remove'));
  const open = async name => guarded(await ports.databases.open(name), 'query', 'batch', 'close');
  return {
    progress,
    ports: {
      ...ports,
      device: guarded(ports.device, 'freeBytes'),
      tileStore: guarded(ports.tileStore, 'put', 'remove'),
      databases: guarded({ ...ports.databases, open }, 'open', 'remove'),
    },
  };
}

async function editionAnswering(world) {
  world.set({ offline: true });
  const answers = await Promise.all(
    [at(0.5, 5), at(PARCELS - 0.5, 5)].map(point => world.tap(point)),
  );
  world.set({ offline: false });
  const found = answers.map(({ parcel, absence }) => parcel?.reference ?? absence).join();
  const endsOf = ({ parcels }) => [parcels[0].reference, parcels.at(-1).reference].join();
  return (
    { [endsOf(OLD)]: 'old', [endsOf(NEW)]: 'new', 'notDownloaded,notDownloaded': 'none' }[found] ??
    found
  );
}

describe.each([
  ['an error', false],
  ['a crash', true],
])('%s at each step in turn', (_, isCrash) => {
  test.each([
    ['a first download', 'none'],
    ['a refresh', 'old'],
  ])('of %s leaves a whole area or none, and a retry mends it', async (__, before) => {
    jest.useFakeTimers();
    const outcomes = new Set();
    let failingStep = 0;
    for (let wasReached = true; wasReached; ) {
      const world = await launchWorld([OLD]);
      if (before === 'old') {
        await world.download(HOME.code, 15);
      }
      world.publish([NEW]);
      const municipality = await world.listed(HOME.code);

      const { ports, progress } = sabotage(world, ++failingStep, isCrash);
      await world.launch(ports);
      progress.isArmed = true;
      world.downloads.start(municipality, 16, false).catch(() => {});
      await jest.advanceTimersByTimeAsync(5000);
      jest.clearAllTimers();
      ({ wasReached } = progress);

      world.intercept = () => undefined;
      await world.launch();
      const outcome = await editionAnswering(world);
      outcomes.add(outcome);
      const { status = 'failed', imageryZoom = null } = world.area() ?? {};
      expect([status, imageryZoom]).toEqual(
        { none: ['failed', null], old: ['ready', 15], new: ['ready', 16] }[outcome],
      );
      expect(world.tiles.size).toBeGreaterThanOrEqual(
        imageryZoom ? countTiles(municipality.bounds, imageryZoom) : 0,
      );
      expect(world.scratchFiles.size).toBe(0);

      await fastForward(world.download(HOME.code, 16));
      expect([await editionAnswering(world), world.areaFiles().length, world.tiles.size]).toEqual([
        'new',
        1,
        countTiles(municipality.bounds, 16),
      ]);
    }
    expect([...outcomes].sort()).toEqual(['new', before]);
    expect(failingStep).toBeGreaterThan(40);
  });
});
