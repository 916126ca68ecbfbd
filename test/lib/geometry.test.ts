import fc from 'fast-check';
import { cameraFitting, isUncovered, viewportOf } from '../../src/lib/camera';
import { estimateImagery, findRefusal } from '../../src/lib/downloadSize';
import { boundsAround, boundsAt, encloses, toLatLon, widen } from '../../src/lib/geo';
import { boundsOfCell, cellsOver } from '../../src/lib/grid';
import { countVertices, covers, pointInside, simplifyOutline } from '../../src/lib/outline';
import { affordableHighlight } from '../../src/lib/shapeBudget';
import { countTiles, tileLevels } from '../../src/lib/tiles';
import { sketchOf, splitIntoStretches, stretchesInView } from '../../src/lib/trackShape';
import { extendTrail } from '../../src/lib/trail';
import { at, parcelOf } from '../support/land';
import { SEEDED } from '../support/scratch';

const PHONE = { width: 390, height: 786 };
const viewAt = zoom => viewportOf({ ...at(0, 0), zoom, heading: 0 }, PHONE);

function windingTrack(widthM, steps) {
  const side = offset =>
    Array.from({ length: steps }, (_, step) => [step * 5, 80 * Math.sin(step / 15) + offset]);
  return parcelOf('track', [[...side(0), ...side(widthM).reverse()]]).outline;
}

test('the point inside a winding track is on the track', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 12 }),
      fc.integer({ min: 3, max: 150 }),
      (widthM, steps) => {
        const outline = windingTrack(widthM, steps);
        expect(covers(outline, pointInside(outline))).toBe(true);
      },
    ),
    { ...SEEDED, numRuns: 25 },
  );
});

test('simplifying never makes a thin track vanish', () => {
  expect(simplifyOutline(windingTrack(1, 8), 0.01)[0][0].length).toBeGreaterThanOrEqual(4);
});

test('a huge chosen parcel is still outlined, within its budget', () => {
  const vertices = countVertices(affordableHighlight(windingTrack(4, 4000), viewAt(15)));
  expect(vertices).toBeGreaterThan(20);
  expect(vertices * 3).toBeLessThanOrEqual(3600);
});

test('every point is in the cell that indexes it', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -4e5, max: 4e5 }),
      fc.integer({ min: -4e5, max: 4e5 }),
      (x, y) => {
        const spot = boundsAt(at(x, y));
        expect(
          cellsOver(spot).map(cell => encloses(widen(boundsOfCell(cell), 1e-9), spot)),
        ).toEqual([true]);
      },
    ),
    SEEDED,
  );
});

test('a fitted parcel is clear of the sheet', () => {
  const frame = { ...PHONE, top: 60, bottom: 380 };
  const bounds = boundsAround(at(0, 0), 400);
  const [west, south, east, north] = widen(bounds, -0.01);
  const camera = cameraFitting(bounds, frame);
  expect(
    [
      [west, south],
      [east, north],
    ].map(corner => isUncovered(toLatLon(corner), camera, frame)),
  ).toEqual([true, true]);
  expect(isUncovered(at(0, -700), camera, frame)).toBe(false);
});

test('tile rows count from the north', () => {
  expect(tileLevels(boundsAround({ latitude: 40.4168, longitude: -3.7038 }, 5), 16).at(-1)).toEqual(
    { z: 16, minX: 32093, maxX: 32093, minY: 24711, maxY: 24711 },
  );
});

describe('imagery', () => {
  const request = (radiusM, zoom, heldZoom = null) => ({
    bounds: boundsAround(at(0, 0), radiusM),
    zoom,
    heldZoom,
  });

  test('is estimated at 25 KB a tile, less what is held', () => {
    expect(estimateImagery(request(5000, 17))).toBe(countTiles(request(5000).bounds, 17) * 25_000);
    expect(estimateImagery(request(5000, 17, 17))).toBe(0);
  });

  test('is refused over 1.5 GB, with the zoom that would fit', () => {
    expect(findRefusal(request(20_000, 18), 1e12)).toMatchObject({
      reason: 'overLimit',
      zoomThatFits: 17,
    });
  });

  test('is refused with less free than 1.2 times the estimate', () => {
    const needed = estimateImagery(request(8000, 18)) * 1.2;
    expect(findRefusal(request(8000, 18), needed)).toBeNull();
    expect(findRefusal(request(8000, 18), needed - 1)).toMatchObject({
      reason: 'lowStorage',
      neededBytes: needed,
      zoomThatFits: 17,
    });
  });
});

describe('a 20,000-point track', () => {
  const points = Array.from({ length: 20_000 }, (_, seq) => ({
    ...at(seq / 4 - 2500, 900 * Math.sin(seq / 900)),
    seq,
    time: seq * 5000,
    segment: Math.floor(seq / 10_000),
    ground: seq % 20 < 10 ? 'road' : 'private',
  }));

  test('redraws only its last piece for a new point', () => {
    const before = extendTrail([], points.slice(0, -1));
    const after = extendTrail(before, points.slice(-1));
    expect(after.filter(piece => !before.includes(piece))).toHaveLength(1);
    expect(after.at(-1).line.length).toBeLessThanOrEqual(200);
  });

  test('is drawn with a bounded number of lines, and sketched with few points', () => {
    expect(stretchesInView(splitIntoStretches(points), viewAt(12))).toHaveLength(200);
    expect(sketchOf(points)).toHaveLength(2);
    expect(sketchOf(points).flat().length).toBeLessThan(80);
  });
});
