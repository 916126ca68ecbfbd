import fc from 'fast-check';
import haversine from 'haversine-distance';
import { writeCoordinates } from '../../src/lib/coordinateText';
import { isInSpain } from '../../src/lib/geo';
import { checkLetters, readRural } from '../../src/lib/reference';
import { readSearchInput } from '../../src/lib/searchInput';
import { fromUtm, toUtm } from '../../src/lib/utm';
import { SEEDED } from '../support/scratch';

const between = (min, max) =>
  fc.integer({ min: min * 1e6, max: max * 1e6 }).map(micro => micro / 1e6);
const anywhereInSpain = fc.record({
  latitude: between(27.125, 44.375),
  longitude: between(-18.375, 4.5),
});

function expectPoint(text, point, withinM = 3) {
  const input = readSearchInput(text);
  expect(input).toMatchObject({ kind: 'point' });
  expect(haversine(input.point, point)).toBeLessThan(withinM);
}

test.each([
  '40.4168, -3.7038',
  '40.4168,-3.7038',
  '40,4168, -3,7038',
  '40,4168,-3,7038',
  '40,4168 -3,7038',
  '40,4168;-3,7038',
  '40.4168\t−3.7038\n',
  '\u200e40.4168,\u00a0–3.7038.',
  '(40.4168, -3.7038)',
  '"40.4168, -3.7038"',
  '[40.4168°, -3.7038°]',
  'Lat: 40.4168, Lon: -3.7038',
  'geo:40.4168,-3.7038',
  '40.41680° N, 3.70380° W',
  '40,41680° N, 3,70380° O',
  '40,4168ºn 3,7038ºo',
  '3.7038 W 40.4168 N',
  'N 40° 25.008 W 003° 42.228',
  '40°25’00.5”N 3°42’13.7”W',
  "40º 25' 0,5'' N, 3º 42' 13,7'' O",
  '40°25′00.5″, -3°42′13.7″',
  '40 25 00.5 N 03 42 13.7 W',
])('%j is the Puerta del Sol', text =>
  expectPoint(text, { latitude: 40.4168, longitude: -3.7038 }),
);

test.each([
  '30 440000 4470000',
  '30T 440000 4470000',
  '30 s 440000,00 4470000,00',
  '30,440000,4470000',
  '30N 440.000 4.470.000',
  '30 440 000 4 470 000',
  '30 T 440000.00 m E 4470000.00 m N',
  'Huso 30 X: 440000 Y: 4470000 (ETRS89)',
])('%j is read as UTM', text => expectPoint(text, { latitude: 40.3784, longitude: -3.7068 }, 5));

test.each([
  ['30T 289054.868 4822059.711', 43.52169, -5.61016],
  ['35.889, -5.32', 35.889, -5.32],
  ['35.292, -2.938', 35.292, -2.938],
  ['27.75, -18.0', 27.75, -18],
  ['39,5,2,65', 39.5, 2.65],
  ['40°0\'0", -0°30\'0"', 40, -0.5],
  ['37 00 27.73 N 08 56 41.59 W', 37.0077, -8.9449],
])('%j is %d, %d', (text, latitude, longitude) => expectPoint(text, { latitude, longitude }, 10));

test.each([
  ['12345', 'referenceLength'],
  ['28079A0010900', 'referenceLength'],
  ['28079A001090010000', 'referenceLength'],
  ['28079A00109001000000', 'referenceShape'],
  ['28099A007090040000FF', 'checkLetters'],
  ['35 1 1', 'outsideSpain'],
  ['30 99999 4470000', 'outsideSpain'],
  ['30 440000 44470000', 'outsideSpain'],
  ['31U 448250 5411950', 'outsideSpain'],
  ['48.85, 2.35', 'outsideSpain'],
  ['40.4 S, 3.7 W', 'outsideSpain'],
  ['440000 4470000', 'missingZone'],
  ['40,4168', 'unreadableCoordinates'],
  ["40°75'N 3°10'W", 'unreadableCoordinates'],
  ['40 N 3 N', 'unreadableCoordinates'],
  ['4'.repeat(201), 'tooLong'],
])('%j is refused as %s', (text, fault) =>
  expect(readSearchInput(text)).toEqual({ kind: 'fault', fault }),
);

test.each([
  'Medina del Campo',
  'Villanueva de la Serena',
  'M-607',
  'N-340',
  'BV-5001',
  'M-607 km 25',
  '28001 Madrid',
  'Noés',
  'Ons',
  "L'Alcúdia",
])('%j is a place', name =>
  expect(readSearchInput(` ${name.normalize('NFD')}  `)).toEqual({ kind: 'place', name }),
);

test.each([
  '28099A007090040000FW',
  '9872023VH5797S0001WX',
  '000700100UL74F',
  '1N10176P04ALMA',
  '00000000000012',
])('%s is a reference', reference =>
  expect(readSearchInput(reference.toLowerCase())).toEqual({ kind: 'reference', reference }),
);

test('a reference pasted with its label is still a reference', () => {
  for (const label of ['Referencia catastral:', 'Ref. cat.', 'RC']) {
    expect(readSearchInput(`${label} 28079A00109001`)).toEqual({
      kind: 'reference',
      reference: '28079A00109001',
    });
  }
});

test('a rural reference reads the same in any case, however it is spaced', () => {
  const gaps = fc.array(fc.constantFrom('', '', '', ' ', '-', '\u00a0', '\u200b'), {
    minLength: 20,
    maxLength: 20,
  });
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{5}[A-Z]\d{12}$/),
      fc.boolean(),
      gaps,
      (stem, isLong, between20) => {
        const reference = isLong ? stem + checkLetters(stem) : stem.slice(0, 14);
        const typed = [...reference.toLowerCase()]
          .map((character, index) => character + between20[index])
          .join('');
        expect(readSearchInput(typed)).toEqual({ kind: 'reference', reference });
        expect(readRural(reference)).toMatchObject({
          polygon: Number(stem.slice(6, 9)),
          parcel: Number(stem.slice(9, 14)),
        });
      },
    ),
    SEEDED,
  );
});

test('degrees survive a trip through UTM', () => {
  fc.assert(
    fc.property(anywhereInSpain, point =>
      expect(haversine(fromUtm(toUtm(point)), point)).toBeLessThan(0.001),
    ),
    SEEDED,
  );
});

test.each(['latlon', 'utm'])('what the app copies as %s, it reads back', format => {
  fc.assert(
    fc.property(anywhereInSpain, point => expectPoint(writeCoordinates(point, format), point, 0.1)),
    SEEDED,
  );
});

test('no text throws, or gives a point outside Spain', () => {
  const nearMisses = fc.string({ unit: fc.constantFrom(...'0123344 ,.-°\'"NWOT'), maxLength: 200 });
  fc.assert(
    fc.property(fc.oneof(nearMisses, fc.string({ unit: 'binary' })), text => {
      const input = readSearchInput(text);
      expect(input.kind !== 'point' || isInSpain(input.point)).toBe(true);
    }),
    { ...SEEDED, numRuns: 3000 },
  );
});

test('control characters in pasted text are ignored', () => {
  expect(readSearchInput('\u000205127A00509012\u0000')).toEqual({
    kind: 'reference',
    reference: '05127A00509012',
  });
});
