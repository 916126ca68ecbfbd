import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { createGmlStream } from '../../adapters/catastro/gmlStream';
import { writeGml, zipMunicipality } from '../../dev/server/gml';
import { covers } from '../../src/lib/outline';
import { createPacer } from '../../src/lib/pacer';
import { at, HOME } from '../support/land';
import { SEEDED, signal } from '../support/scratch';
import { createWorld, fastForward } from '../support/world';

const GML = writeGml(HOME.parcels, 25830);
const BYTES = strToU8(GML);
const zipOf = gml => zipMunicipality(HOME.code, gml);

async function readInParts(...parts) {
  const parcels = [];
  const stream = createGmlStream(createPacer(signal), more => parcels.push(...more));
  for (const part of parts) {
    await stream.write(part);
  }
  return { parcels, isComplete: stream.isComplete() };
}

afterEach(() => jest.useRealTimers());

test.each([25829, 25830, 25831, 32630, 4326])(
  'GML in EPSG:%i lands in the same place, holes included',
  async epsg => {
    const { parcels } = await readInParts(
      strToU8(writeGml(HOME.parcels, epsg).replace(/\n/g, '\r\n')),
    );
    expect([at(50, 100), at(120, 100)].map(point => covers(parcels[1].outline, point))).toEqual([
      true,
      false,
    ]);
  },
);

test('GML split at any bytes reads the same', async () => {
  const whole = await readInParts(BYTES);
  expect(whole.parcels.map(parcel => parcel.reference)).toEqual(
    HOME.parcels.map(parcel => parcel.reference),
  );
  await fc.assert(
    fc.asyncProperty(fc.nat(BYTES.length), fc.nat(80), async (cut, length) => {
      expect(
        await readInParts(
          BYTES.slice(0, cut),
          BYTES.slice(cut, cut + length),
          BYTES.slice(cut + length),
        ),
      ).toEqual(whole);
    }),
    { ...SEEDED, numRuns: 300 },
  );
});

test('GML cut off at any byte is never taken as whole', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(BYTES.length - 2), async cut =>
      expect((await readInParts(BYTES.slice(0, cut))).isComplete).toBe(false),
    ),
    { ...SEEDED, numRuns: 300 },
  );
});

function claimingToUnpackTo(bytes) {
  const zip = zipOf(GML);
  new DataView(zip.buffer).setUint32(22, bytes, true);
  return zip;
}

test.each([
  ['a web page', 'notZip', () => new Response('<html></html>')],
  ['an empty file', 'notZip', () => new Response('')],
  ['a 404', 'notZip', () => new Response(null, { status: 404 })],
  ['a ban', 'refused', () => new Response(null, { status: 403 })],
  ['a cut-off zip', 'cutOff', () => new Response(zipOf(GML).slice(0, -40))],
  ['a cut-off GML', 'cutOff', () => new Response(zipOf(GML.slice(0, -25)))],
  ['no parcel file', 'noParcelFile', () => new Response(zipSync({ 'other.gml': BYTES }))],
  ['no parcels', 'noParcels', () => new Response(zipOf(writeGml([], 25830)))],
  [
    'an unknown coordinate system',
    'unknownCrs',
    () => new Response(zipOf(GML.replace(/25830/g, '23030'))),
  ],
  [
    'a coordinate that is no number',
    'damaged',
    () => new Response(zipOf(GML.replace('440003.00', 'x'))),
  ],
  ['a stray vertex', 'damaged', () => new Response(zipOf(GML.replace('440003.00', '140003.00')))],
  [
    'a zip over 200 MB',
    'tooLarge',
    () => new Response(new ReadableStream(), { headers: { 'content-length': '200000001' } }),
  ],
  ['over 2 GB unpacked', 'tooLarge', () => new Response(claimingToUnpackTo(2.1e9))],
  [
    'a feature over 20 MB',
    'tooLarge',
    () => new Response(zipOf(GML.replace('<cp:geometry>', `<cp:geometry>${' '.repeat(20.1e6)}`))),
  ],
  ['a stalled connection', 'stalled', () => new Promise(() => {})],
])('%s fails as %s, and leaves no file', async (_, kind, respond) => {
  jest.useFakeTimers();
  const world = createWorld();
  const { cadastre } = world.newPorts();
  const municipality = await world.listed(HOME.code);
  world.intercept = respond;
  const download = cadastre.downloadParcels(municipality, {
    signal,
    onSize: jest.fn(),
    onProgress: jest.fn(),
    onBatch: jest.fn(),
  });
  await expect(fastForward(download)).rejects.toMatchObject({ kind });
  expect(world.scratchFiles.size).toBe(0);
});
