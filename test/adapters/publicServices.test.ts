import { CATASTRO_ADDRESSES } from '../../adapters/catastro/addresses';
import { spellingsOf } from '../../adapters/catastro/zipLinks';
import { boundsAround } from '../../src/lib/geo';
import { at, ROAD } from '../support/land';
import { signal } from '../support/scratch';
import { createWorld, fastForward, JPEG } from '../support/world';

const BOX = boundsAround(at(0, 0), 50);
const PIXELS = { width: 20, height: 20 };
const hang = () => new Promise(() => {});

let world, cadastre, gazetteer, baseMaps;
beforeEach(() => {
  jest.useFakeTimers();
  world = createWorld();
  ({ cadastre, gazetteer, baseMaps } = world.newPorts());
});

test.each([
  ['a firewall page', 400, '<html>No se puede procesar su petición</html>', 'refused'],
  ['a ban', 403, '', 'refused'],
  ['the hourly limit', 200, 'Ha superado el límite de peticiones', 'refused'],
  ['a maintenance page', 200, '<html>En mantenimiento</html>', 'unavailable'],
  ['a server error', 503, '', 'unavailable'],
  ['a captive portal', 200, '<html><br><p>Log in</html>', 'badAnswer'],
  ['an empty body', 200, '', 'badAnswer'],
  [
    'JSON of the wrong shape',
    200,
    '{"Consulta_RCCOORResult":{},"consulta_dnprcResult":{}}',
    'badAnswer',
  ],
  [
    'another error code',
    200,
    '{"Consulta_RCCOORResult":{"lerr":[{"cod":"76"}]},"consulta_dnprcResult":{"lerr":{"cod":"17"}}}',
    'badAnswer',
  ],
  [
    'an exception',
    200,
    '<ExceptionReport><ExceptionText><![CDATA[Area of extension out of limits]]></ExceptionText></ExceptionReport>',
    'badAnswer',
  ],
])('%s is a failure for every call, never an empty answer', async (_, status, body, kind) => {
  world.intercept = () => new Response(body, { status });
  const results = await fastForward(
    Promise.allSettled([
      cadastre.referenceAt(at(1, 1), signal),
      cadastre.detailsOf(ROAD.reference, signal),
      cadastre.piecesOf(ROAD.reference, signal),
      cadastre.parcelsIn(BOX, signal),
      cadastre.overlayImage(BOX, PIXELS, signal),
      cadastre.municipalitiesOf('28', signal),
      gazetteer.search('Soria', signal),
    ]),
  );
  expect(results.map(result => result.reason?.kind)).toEqual(Array(7).fill(kind));
});

test('a lookup times out at 10 seconds, and its request is aborted', async () => {
  world.intercept = hang;
  const failed = jest.fn();
  cadastre.referenceAt(at(1, 1), signal).catch(failed);
  await jest.advanceTimersByTimeAsync(9999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed.mock.calls[0][0].kind).toBe('timeout');
  expect(world.requests[0]).toMatchObject({
    headers: { 'User-Agent': 'Vereda/1.0.0' },
    credentials: 'omit',
    signal: { aborted: true },
  });
});

test('lookups never wait behind overlays and outlines, which go one of each at a time', async () => {
  world.intercept = url => (/bbox/i.test(url) ? hang() : undefined);
  Promise.allSettled(
    [1, 2, 3].flatMap(() => [
      cadastre.parcelsIn(BOX, signal),
      cadastre.overlayImage(BOX, PIXELS, signal),
    ]),
  );
  await jest.advanceTimersByTimeAsync(9000);
  expect(world.sent(/bbox/i).map(({ time }) => time - world.requests[0].time)).toEqual([0, 1000]);
  expect(await cadastre.piecesOf(ROAD.reference, signal)).toHaveLength(1);
});

test('the largest land use is summed over sub-parcels, and a damaged Ñ is mended', async () => {
  const lspr = [
    ['HG', '40'],
    ['VT', '30'],
    ['VT', '25'],
  ].map(([ccc, ssp]) => ({ dspr: { ccc, dcc: ccc, ssp } }));
  const bi = {
    idbi: { rc: { pc1: '53020A0', pc2: '0109001', car: '0000', cc1: 'A', cc2: 'A' } },
    dt: { loine: { cp: '11' }, cmc: '20', locs: { lors: { lorus: { npa: 'CA¥ADA' } } } },
  };
  world.intercept = () =>
    Response.json({
      consulta_dnprcResult: {
        bico: { bi, lspr, finca: { infgraf: { igraf: 'x?del=53&mun=20' } } },
      },
    });
  expect(await cadastre.detailsOf('53020A00109001', signal)).toMatchObject({
    landUse: { code: 'VT' },
    placeName: 'Cañada',
    municipalityCode: '53020',
  });
});

describe('links in a feed', () => {
  const spell = link => spellingsOf(link, CATASTRO_ADDRESSES.downloadHosts);

  test('are tried over HTTPS in each spelling', () => {
    expect(
      spell('http://www.catastro.hacienda.gob.es/A  Ñ#/x.zip').map(url =>
        url.replace('https://www.catastro.hacienda.gob.es/', ''),
      ),
    ).toEqual([
      'A%20%20%C3%91%23/x.zip',
      'A%20%C3%91%23/x.zip',
      'A%20%20%D1%23/x.zip',
      'A%20%D1%23/x.zip',
    ]);
  });

  test.each([
    'https://elsewhere.example/a.zip',
    'https://www.catastro.hacienda.gob.es.example/a.zip',
    'https://www.catastro.hacienda.gob.es@elsewhere.example/a',
    'file:///a.zip',
  ])('are not followed to %s', link => expect(() => spell(link)).toThrow('foreignLink'));
});

test('a place name stays text in the address, and a second call finds its position', async () => {
  await gazetteer.search('a&limit=1#"b\\\ud83d', signal);
  expect(Object.fromEntries(new URL(world.requests[0].url).searchParams)).toMatchObject({
    q: 'a&limit=1# b',
    limit: '10',
  });

  const [soria] = await gazetteer.search('soria', signal);
  expect(soria).toMatchObject({
    name: 'Soria',
    kind: 'municipality',
    province: 'Soria',
    point: null,
  });
  expect((await gazetteer.locate(soria, signal)).latitude).toBeCloseTo(41.8, 0);
  world.intercept = () => new Response(null, { status: 204 });
  expect(await gazetteer.locate(soria, signal)).toBeNull();
});

test('a place on the meridian has a position', async () => {
  world.intercept = () =>
    Response.json([{ id: '1', type: 'ngbe', address: 'MONTE PERDIDO', lat: 42.6, lng: 0 }]);
  expect(await gazetteer.search('monte', signal)).toMatchObject([
    { name: 'Monte Perdido', kind: 'place', point: { latitude: 42.6, longitude: 0 } },
  ]);
});

test('tiles come over HTTPS, and only a whole JPEG is imagery', async () => {
  Object.values(baseMaps.sources).forEach(source => expect(source.urlTemplate).toMatch(/^https:/));
  for (const body of ['<html>', JPEG.slice(0, -2)]) {
    world.intercept = () => new Response(body);
    await expect(baseMaps.fetchOrthophoto({ z: 1, x: 1, y: 1 }, signal)).rejects.toMatchObject({
      kind: 'notImagery',
    });
  }
});
