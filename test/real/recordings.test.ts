import { readFileSync } from 'node:fs';
import { covers } from '../../src/lib/outline';
import { findMunicipality, provinceOf } from '../../src/lib/provinces';
import { findReferenceFault } from '../../src/lib/reference';
import { signal } from '../support/scratch';
import { createWorld } from '../support/world';
import { dataFile, readCsv } from './data';

const POINT = { latitude: 40.46, longitude: -3.71 };
const BOX = [-3.72, 40.46, -3.715, 40.465];
const body = name =>
  readFileSync(dataFile(`responses/${name.includes('/') ? '' : 'cadastre/'}${name}`));
const parametersOf = url => [...new URL(url).searchParams.keys()].sort();

let world;
function replay(...bodies) {
  world = createWorld();
  world.intercept = () => new Response(bodies.shift());
  return world.newPorts();
}

test.each([
  ['rccoor-urban.json', 'referenceAt', POINT],
  ['dnprc-rural-13005A10900005.json', 'detailsOf', '13005A10900005'],
  ['wfs-getparcel-rural-4326.gml', 'piecesOf', '33016A00300153'],
  ['wfs-bbox-urban-count10.xml', 'parcelsIn', BOX],
])(
  'the request for %s has the recorded address and parameter names',
  async (name, call, argument) => {
    const recorded = new RegExp(`## ${name}\\s+- Request: (\\S+)`).exec(body('SOURCES.md'))[1];
    await replay(body(name)).cadastre[call](argument, signal);
    const [{ url }] = world.requests;
    expect(url.split('?')[0]).toBe(recorded.split('?')[0]);
    expect(parametersOf(url)).toEqual(
      parametersOf(recorded).filter(parameter => parameter !== 'count'),
    );
  },
);

test.each([
  [
    'rccoor-urban.json',
    'referenceAt',
    POINT,
    { reference: '9398516VK3799G', address: expect.stringContaining('RESTITUTO') },
  ],
  [
    'rccoor-rural-13005A10900005.json',
    'referenceAt',
    POINT,
    { reference: '13005A10900005', address: expect.stringContaining('Polígono 109') },
  ],
  ['rccoor-error16-no-parcel.json', 'referenceAt', POINT, { kind: 'none' }],
  ['rccoor-error76-wrong-param.json', 'referenceAt', POINT, 'badAnswer'],
  [
    'dnprc-rural-13005A10900005.json',
    'detailsOf',
    'x',
    { municipalityCode: '13005', placeName: 'C.Bolsa', landUse: { code: 'CR' }, areaM2: 395764 },
  ],
  [
    'dnprc-urban-18-units-9398516VK3799G.json',
    'detailsOf',
    'x',
    {
      municipalityCode: '28900',
      fullReference: null,
      officialAddress: expect.stringContaining('RESTITUTO 72'),
    },
  ],
  [
    'dnprc-urban-unit-on-rural-parcel-33016A003001530001HQ.json',
    'detailsOf',
    'x',
    { placeName: 'Truevano', fullReference: '33016A003001530001HQ' },
  ],
  ['dnprc-error3-length.json', 'detailsOf', 'x', null],
  ['dnprc-error4-malformed.json', 'detailsOf', 'x', null],
  ['dnprc-error17-wrong-param.json', 'detailsOf', 'x', 'badAnswer'],
  ['wfs-getparcel-urban-4326.gml', 'piecesOf', 'x', [{ reference: '9872023VH5797S' }]],
  ['wfs-error-unknown-reference.xml', 'piecesOf', 'x', []],
  ['wfs-error-empty-bbox.xml', 'parcelsIn', BOX, []],
  [
    'wfs-bbox-urban-count10.xml',
    'parcelsIn',
    BOX,
    Array(10).fill({ reference: expect.stringMatching(/^\w{14}$/) }),
  ],
])('%s is read rightly', async (name, call, argument, expected) => {
  const answer = await replay(body(name))
    .cadastre[call](argument, signal)
    .catch(error => error.kind);
  expect({ answer }).toMatchObject({ answer: expected });
});

test.each(['4326', '25829', '25830'])(
  'one parcel in EPSG:%s lands in the same place',
  async epsg => {
    const [piece] = await replay(body(`wfs-getparcel-rural-${epsg}.gml`)).cadastre.piecesOf(
      'x',
      signal,
    );
    expect(covers(piece.outline, { latitude: 43.5746, longitude: -6.0271 })).toBe(true);
    expect(piece.bounds[0]).toBeCloseTo(-6.0278, 4);
  },
);

test('roads carry their land use, and a parcel with two units is asked for again', async () => {
  const [motorway, oldRoad, farm, twoUnits] = Object.values(
    JSON.parse(body('dnprc-four-rural-by-reference.json')),
  ).map(each => JSON.stringify(each));
  const { cadastre } = replay(motorway, oldRoad, twoUnits, farm);
  expect(await cadastre.detailsOf('x', signal)).toMatchObject({
    landUse: { code: 'VT' },
    placeName: null,
    municipalityCode: '43163',
  });
  expect(await cadastre.detailsOf('x', signal)).toMatchObject({
    landUse: { code: 'VT' },
    placeName: expect.stringMatching(/^Cami Vell/),
  });
  expect((await cadastre.detailsOf('x', signal)).landUse).not.toBeNull();
  expect(world.requests.at(-1).url).toMatch(/RefCat=\w{14}0000\w\w$/);
});

test('every recorded unit has the check letters that we compute', () => {
  const units = JSON.parse(body('dnprc-urban-18-units-9398516VK3799G.json')).consulta_dnprcResult
    .lrcdnp.rcdnp;
  expect(units.map(({ rc }) => findReferenceFault(Object.values(rc).join('')))).toEqual(
    Array(18).fill(null),
  );
});

test('the Valencia feed lists 266 municipalities with their Ñ intact', async () => {
  const feed = body('atom-office46-BUILDINGS-2021.xml')
    .toString('latin1')
    .replace(/ buildings</g, ' Cadastral Parcels<')
    .replace(/\/Buildings\//g, '/CadastralParcels/')
    .replace(/SDGC\.BU/g, 'SDGC.CP');
  const listed = await replay(Buffer.from(feed, 'latin1')).cadastre.municipalitiesOf('46', signal);
  expect(listed).toHaveLength(266);
  expect(listed.filter(({ name }) => /ñ/i.test(name))).toHaveLength(
    feed.match(/<title>.*Ñ/g).length,
  );
  expect(listed).toContainEqual(
    expect.objectContaining({ name: 'Buñol', link: expect.stringContaining('BUÑOL') }),
  );
});

test('a real parcels feed entry is read', async () => {
  expect(
    await replay(body('atom-office17-parcels-one-entry.xml')).cadastre.municipalitiesOf(
      '17',
      signal,
    ),
  ).toMatchObject([
    {
      code: '17079',
      name: 'Fortia',
      updated: Date.UTC(2026, 7, 21),
      bounds: [3.01, 42.22, 3.06, 42.26].map(degrees => expect.closeTo(degrees)),
    },
  ]);
});

test('every municipality falls under its province, and is found from the province’s code', () => {
  const rows = readCsv('expected/municipality-codes.csv').map(row => ({
    code: row.mhap_id,
    province: row.ine_id.slice(0, 2),
  }));
  expect(rows.filter(({ code, province }) => provinceOf(code)?.code !== province)).toEqual([]);
  for (const { code, province } of rows.filter(row => /^5[1-4]/.test(row.code))) {
    expect(
      findMunicipality(
        rows.filter(row => row.province === province),
        province + code.slice(2),
      ).code,
    ).toBe(code);
  }
});

test('a recorded place search replays from candidates to a position', async () => {
  const { gazetteer } = replay(
    ...['candidates-alhaurin', 'find-municipio-29007', 'find-callejero-290070001102'].map(name =>
      body(`cartociudad/${name}.json`),
    ),
  );
  const places = await gazetteer.search('alhaurin', signal);
  const town = places.find(
    ({ kind, name }) => kind === 'municipality' && name === 'Alhaurín de la Torre',
  );
  expect([places.length, town.province, town.point]).toEqual([8, 'Málaga', null]);
  for (const place of [town, places.find(({ kind }) => kind === 'address')]) {
    expect(await gazetteer.locate(place, signal)).toEqual({
      latitude: expect.closeTo(36.66, 1),
      longitude: expect.closeTo(-4.57, 1),
    });
  }
  expect(world.requests[1].url).toMatch(/\/find\?id=29007&type=Municipio$/);
});

test('a recorded candidate with a position needs no second call', async () => {
  const { gazetteer } = replay(body('cartociudad/candidates-san-restituto-72.json'));
  const [door] = await gazetteer.search('san restituto 72', signal);
  expect((await gazetteer.locate(door, signal)).latitude).toBeCloseTo(40.46, 1);
  expect(world.requests).toHaveLength(1);
});
