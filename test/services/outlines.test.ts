import fc from 'fast-check';
import { viewportOf } from '../../src/lib/camera';
import { overlaps } from '../../src/lib/geo';
import { at, HOME, numbered, patchwork } from '../support/land';
import { SEEDED, signal } from '../support/scratch';
import { fastForward, launchWorld } from '../support/world';

const view = (x, y, zoom) =>
  viewportOf({ ...at(x, y), zoom, heading: 0 }, { width: 390, height: 786 });
const referencesOf = things => things.map(thing => thing.reference).sort();

afterEach(() => jest.useRealTimers());

describe('over a dense download', () => {
  const dense = patchwork(80, 30);
  const inView = ({ bounds }) => dense.parcels.filter(parcel => overlaps(parcel.bounds, bounds));
  let world;
  beforeAll(async () => {
    world = await launchWorld([dense]);
    await world.download();
  });

  test('a wide view draws every public parcel and no private one', async () => {
    const { shapes, leftOut } = await world.shapesFor(view(0, 0, 15), signal);
    expect(leftOut).toBe('private');
    expect(referencesOf(shapes)).toEqual(
      referencesOf(inView(view(0, 0, 15))).filter(reference => /09\d{3}$/.test(reference)),
    );
  });

  test('a close view draws everything, and a pan reuses the same rings', async () => {
    const before = await world.shapesFor(view(0, 0, 18), signal);
    const after = await world.shapesFor(view(70, 0, 18), signal);
    expect(referencesOf(after.shapes)).toEqual(referencesOf(inView(view(70, 0, 18))));
    const shared = after.shapes.find(shape => before.shapes.some(({ id }) => id === shape.id));
    expect(before.shapes).toContain(shared);
  });

  test('after any sequence of pans, the shapes match an uncached index query', async () => {
    const offsetM = fc.integer({ min: -250, max: 250 });
    await fc.assert(
      fc.asyncProperty(offsetM, offsetM, fc.constantFrom(17.5, 18, 19), async (x, y, zoom) => {
        const viewport = view(x, y, zoom);
        const { shapes } = await world.shapesFor(viewport, signal);
        const expectedEntries = await world.held.entriesIn(viewport.bounds);
        expect(expectedEntries).not.toEqual([]);
        expect(referencesOf(shapes)).toEqual(referencesOf(expectedEntries));
      }),
      SEEDED,
    );
  });

  test('only cells that reach past the download are missing', async () => {
    expect(await world.coverage.missingCells(view(0, 0, 17).bounds)).toEqual([]);
    expect(await world.coverage.missingCells(view(1190, 0, 18).bounds)).not.toEqual([]);
  });
});

describe('online', () => {
  let world;
  const lookAt = async viewport =>
    world.cells.want('map', await world.coverage.missingCells(viewport.bounds));
  beforeEach(async () => {
    jest.useFakeTimers();
    world = await launchWorld([HOME]);
  });

  test('cells colour the land once each, by recorded use where it is known', async () => {
    await world.tap(at(-2, 50));
    await lookAt(view(0, 200, 16));
    await jest.advanceTimersByTimeAsync(20_000);
    const { shapes } = await fastForward(world.shapesFor(view(0, 200, 16), signal));
    expect(referencesOf(shapes)).toEqual(referencesOf(HOME.parcels));
    expect(shapes.find(shape => shape.reference === numbered(9020)).parcelClass).toBe('water');
    expect(await world.coverage.missingCells(view(0, 200, 16).bounds)).toEqual([]);
  });

  test('cells that the user has left are dropped', async () => {
    await lookAt(view(0, 0, 16));
    await jest.advanceTimersByTimeAsync(500);
    world.cells.want('map', []);
    await jest.advanceTimersByTimeAsync(20_000);
    expect(world.requests).toHaveLength(1);
  });

  test('after a refusal the cadastre is left alone until the user retries', async () => {
    world.intercept = () => new Response('', { status: 403 });
    for (const x of [0, 600, 1200]) {
      await lookAt(view(x, 0, 16));
      await jest.advanceTimersByTimeAsync(3000);
    }
    expect([world.requests.length, world.cells.failed.getState()]).toEqual([1, true]);
    world.intercept = () => undefined;
    world.cells.retry();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(await world.coverage.missingCells(view(1200, 0, 16).bounds)).toEqual([]);
  });
});
