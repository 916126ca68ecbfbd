import { en } from '../../src/i18n/en';
import { es } from '../../src/i18n/es';
import { createFormat } from '../../src/i18n/format';
import { readSettings } from '../../src/lib/settings';
import { matchesFilter, nameCase } from '../../src/lib/text';
import { readTrackName } from '../../src/lib/track';

const blanksIn = words =>
  typeof words === 'string'
    ? (words.match(/{{\w+}}/g) ?? []).sort()
    : Object.fromEntries(Object.entries(words).map(([key, value]) => [key, blanksIn(value)]));

test('Spanish has every message, with the same blanks', () =>
  expect(blanksIn(es)).toEqual(blanksIn(en)));

test('each language has its own numbers and dates', () => {
  const samples = ({ distance, area, bytes, date, duration }) => [
    distance(19_648),
    distance(999.7),
    area(25_300),
    bytes(1.5e9),
    date(Date.UTC(2026, 7, 21, 12)),
    duration(7190),
  ];
  expect(samples(createFormat('es'))).toEqual([
    '19,65 km',
    '1 km',
    '25.300 m² (2,53 ha)',
    '1,5 GB',
    '21 ago 2026',
    '2 h 0 min',
  ]);
  expect(samples(createFormat('en'))).toEqual([
    '19.65 km',
    '1 km',
    '25,300 m² (2.53 ha)',
    '1.5 GB',
    '21 Aug 2026',
    '2 h 0 min',
  ]);
});

test.each([
  ['Ávila', ' AVILA'],
  ['Alaro', 'alaró'],
  ['Peñafiel', 'penafiel'],
  ['Riba-Roja de Turia', 'riba roja'],
  ['Algimia d Alfara', 'd’alfara'],
  ['Adrada (La)', 'la adrada'],
])('%s is found by typing %j', (name, typed) => {
  expect([matchesFilter(name, typed), matchesFilter('Soria', typed)]).toEqual([true, false]);
});

test('names in capitals are cased as names', () => {
  expect(['ALCAZAR DE SAN JUAN', 'LA PEÑA  DEL ÁGUILA'].map(nameCase)).toEqual([
    'Alcazar de San Juan',
    'La Peña del Águila',
  ]);
});

test('a track name has 1 to 60 characters, as people count them', () => {
  expect(
    [' \u200b ', 'a', '🐎'.repeat(60), 'ñ'.normalize('NFD').repeat(60), 'a'.repeat(61)].map(
      name => readTrackName(name).fault,
    ),
  ).toEqual(['emptyName', null, null, null, 'longName']);
});

describe('settings', () => {
  const defaults = readSettings(null, 'en-US');

  test('fall back field by field', () => {
    const stored = JSON.stringify({
      disclaimerAccepted: true,
      baseLayer: 'moon',
      overlayOpacity: 250,
      coordFormat: 'utm',
      lastView: { latitude: 'x' },
    });
    expect(readSettings(stored, 'en')).toEqual({
      ...defaults,
      disclaimerAccepted: true,
      coordFormat: 'utm',
    });
  });

  test.each(['{"overlayOn', 'null', '[]', ''])('survive being stored as %j', stored =>
    expect(readSettings(stored, 'en')).toEqual(defaults),
  );

  test('start in the language of the device', () => {
    expect(
      ['es-MX', 'ca-ES', 'eu', 'de-DE', 'et'].map(tag => readSettings(null, tag).language),
    ).toEqual(['es', 'es', 'es', 'en', 'en']);
  });
});
