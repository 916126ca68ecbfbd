import fc from 'fast-check';
import { keepsOwnCadastre } from '../../src/lib/foral';
import { classByNumber } from '../../src/lib/parcelClass';
import { findMunicipality, provinceOf, PROVINCES } from '../../src/lib/provinces';
import { remarksOn, verdictOn } from '../../src/lib/verdict';
import { numbered } from '../support/land';
import { SEEDED } from '../support/scratch';

test.each(
  Object.entries({
    unclassified: [0],
    private: [1, 45, 8999, 10000, 19012, 99999],
    water: [9000, 9301, 9999],
    road: [9001, 9012, 9050],
    livestock: [9051, 9075, 9100],
    roadnet: [9101, 9200],
    otherPublic: [9201, 9250, 9300],
  }),
)('the class is %s for parcels %j', (expected, numbers) => {
  numbers.forEach(number => expect(classByNumber(numbered(number))).toBe(expected));
});

test.each(['1234501VK3790S', '000709001UL74F', '12345B0CF2928S', '00000000009012'])(
  '%s is urban',
  reference => {
    expect(verdictOn(reference, 'HG')).toEqual({
      shown: 'urban',
      byNumber: 'urban',
      basis: 'noNumber',
    });
  },
);

test.each([
  [9012, 'HG', 'water', 'recordOverNumber'],
  [9075, 'HC', 'water', 'recordOverNumber'],
  [9250, 'FF', 'roadnet', 'recordOverNumber'],
  [9000, 'VT', 'road', 'recordOverNumber'],
  [9500, 'VT', 'road', 'recordOverNumber'],
  [9012, 'VT', 'road', 'numberAndRecord'],
  [9075, 'VT', 'livestock', 'numberAndRecord'],
  [9150, 'VT', 'roadnet', 'numberAndRecord'],
  [9301, 'HG', 'water', 'numberAndRecord'],
  [9012, 'I-', 'road', 'number'],
  [45, 'HG', 'private', 'number'],
  [10001, 'VT', 'private', 'number'],
])('parcel %i recorded as %s shows as %s', (number, use, shown, basis) => {
  expect(verdictOn(numbered(number), use)).toEqual({
    shown,
    basis,
    byNumber: classByNumber(numbered(number)),
  });
});

test('no other land use overrides the table', () => {
  const otherUse = fc.string().filter(code => !['HG', 'HC', 'FF', 'VT'].includes(code));
  fc.assert(
    fc.property(fc.integer({ min: 8990, max: 10010 }), otherUse, (number, use) => {
      expect(verdictOn(numbered(number), use).shown).toBe(classByNumber(numbered(number)));
    }),
    SEEDED,
  );
});

test.each([
  [9003, 'CAÑADA REAL', ['mayBeDroveRoad']],
  [9003, 'Cordel de Merinas', ['mayBeDroveRoad']],
  [9003, 'Valdevereda', []],
  [45, 'LA VEREDA', []],
  [9000, null, ['usuallyBuiltUp']],
])('parcel %i at %s gets the remarks %j', (number, place, remarks) => {
  expect(remarksOn(numbered(number), place)).toEqual(remarks);
});

test.each([
  ['Pamplona', 42.8125, -1.6458, true],
  ['Bilbao', 43.263, -2.935, true],
  ['San Sebastián', 43.3183, -1.9812, true],
  ['Treviño, an enclave of Burgos', 42.7347, -2.7472, false],
  ['Logroño', 42.455, -2.45, false],
])('whether %s keeps its own cadastre', (_, latitude, longitude, expected) => {
  expect(keepsOwnCadastre({ latitude, longitude })).toBe(expected);
});

test('offices of their own belong under their provinces', () => {
  expect(
    ['51016', '52024', '53020', '54057', '55101', '56101', '05127', '50900'].map(
      code => provinceOf(code).name,
    ),
  ).toEqual(['Murcia', 'Asturias', 'Cádiz', 'Pontevedra', 'Ceuta', 'Melilla', 'Ávila', 'Zaragoza']);
  expect(PROVINCES.filter(({ offices }) => offices.length === 0).map(({ name }) => name)).toEqual([
    'Álava / Araba',
    'Gipuzkoa',
    'Navarra',
    'Bizkaia',
  ]);
  expect(findMunicipality([{ code: '11001' }, { code: '53020' }], '11020')).toEqual({
    code: '53020',
  });
});
