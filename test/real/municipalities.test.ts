import haversine from 'haversine-distance';
import { readMunicipality } from '../../dev/server/land';
import { viewportOf } from '../../src/lib/camera';
import { overlaps, rulerAt, toLatLon, toPosition } from '../../src/lib/geo';
import { countVertices, covers, metresToEdge, pointInside } from '../../src/lib/outline';
import { classByNumber, isPublic } from '../../src/lib/parcelClass';
import { affordableHighlight } from '../../src/lib/shapeBudget';
import { fromUtm, toUtm } from '../../src/lib/utm';
import { fixAt } from '../support/land';
import { signal } from '../support/scratch';
import { launchWorld } from '../support/world';
import { dataFile, pointOf, readCsv } from './data';

const CODES = ['05127', '07001', '40146'];
const isPublicParcel = ({ reference }) => isPublic(classByNumber(reference));

let world, parcels;
beforeAll(async () => {
  const municipalities = await Promise.all(
    CODES.map(code => readMunicipality(dataFile(`A.ES.SDGC.CP.${code}.zip`))),
  );
  parcels = municipalities.flatMap(each => each.parcels);
  world = await launchWorld(municipalities);
  for (const code of CODES) {
    await world.download(code);
  }
  await world.launch();
  world.set({ offline: true });
});

test.each(CODES)('1,000 offline taps in %s give GDAL’s reference', async code => {
  const rows = readCsv(`expected/taps-${code}.csv`);
  const found = [];
  for (const row of rows) {
    found.push((await world.tap(pointOf(row), 30)).parcel?.reference ?? '');
  }
  expect(found).toHaveLength(1000);
  expect(found).toEqual(rows.map(row => row.reference));
});

test.each(readCsv('expected/utm.csv'))('UTM at $place agrees with PROJ within 5 cm', row => {
  const [zone, easting, northing] = [row.zone, row.easting, row.northing].map(Number);
  expect(haversine(fromUtm({ zone, easting, northing }), pointOf(row))).toBeLessThan(0.05);
  const utm = toUtm(pointOf(row), zone);
  expect(Math.hypot(utm.easting - easting, utm.northing - northing)).toBeLessThan(0.05);
});

test.each([
  [15, 430, 930],
  [15, 1150, 1150],
  [16, 430, 930],
  [17, 430, 930],
  [18, 430, 930],
])(
  'views of Mijares at zoom %i and %i × %i dp hold every public parcel, within the budget',
  async (zoom, width, height) => {
    for (const row of readCsv('expected/taps-05127.csv').slice(0, 40)) {
      const view = viewportOf({ ...pointOf(row), zoom, heading: 0 }, { width, height });
      const { shapes, leftOut } = await world.shapesFor(view, signal);
      const expected = parcels.filter(
        parcel =>
          overlaps(parcel.bounds, view.bounds) && (leftOut === 'nothing' || isPublicParcel(parcel)),
      );
      const whole = expected.filter(parcel =>
        parcel.outline.flat(2).some(([x, y]) => overlaps([x, y, x, y], view.bounds)),
      );
      expect(shapes.map(shape => shape.reference)).toEqual(
        expect.arrayContaining(whole.map(parcel => parcel.reference)),
      );
      expect(shapes.length).toBeLessThanOrEqual(500);
      expect(countVertices(shapes.map(shape => shape.rings))).toBeLessThanOrEqual(20_000);
    }
  },
);

test('every public or very large parcel has a point inside it, and can be outlined', () => {
  const failing = parcels
    .filter(parcel => isPublicParcel(parcel) || countVertices(parcel.outline) > 500)
    .filter(({ outline }) => {
      const point = pointInside(outline);
      const view = viewportOf({ ...point, zoom: 15, heading: 0 }, { width: 390, height: 780 });
      return !covers(outline, point) || affordableHighlight(outline, view).length === 0;
    });
  expect(failing.map(parcel => parcel.reference)).toEqual([]);
});

test('a real ride has its length, and rarely reads as private', async () => {
  const start = Date.now();
  const isPrivate = [];
  await world.positioning.requestAccess();
  await world.recorder.record();
  for (const row of readCsv('ride-05127.csv')) {
    const fix = fixAt(pointOf(row), Number(row.seconds), 5, start);
    world.phone.sendFix(fix);
    isPrivate.push((await world.survey(fix)).lead?.parcelClass === 'private');
  }
  await world.recorder.save('Ride');
  const [track] = await world.tracks.saved();
  expect(Math.abs(track.distanceM / 19_648 - 1)).toBeLessThan(0.02);
  expect(isPrivate.filter(Boolean).length / isPrivate.length).toBeLessThanOrEqual(0.03);
  expect(isPrivate.filter((now, index) => now && !isPrivate[index - 1]).length).toBeLessThanOrEqual(
    8,
  );
  expect(track.metresByGround.road).toBeGreaterThan(10_000);
});

test('a walk from a road into a private field turns red within 15 m', async () => {
  const onRoad = { latitude: 40.2905667, longitude: -4.8413963 };
  const road = parcels.find(({ reference }) => reference === '05127A00509012');
  const classes = [];
  let point;
  for (let metres = 0; metres < 60 && classes.at(-1) !== 'private'; metres++) {
    point = toLatLon(rulerAt(onRoad).destination(toPosition(onRoad), metres, 120));
    classes.push((await world.survey(fixAt(point))).lead.parcelClass);
  }
  expect([...new Set(classes)]).toEqual(['road', 'private']);
  expect(metresToEdge(road.outline, point, 100)).toBeLessThanOrEqual(15);
});
