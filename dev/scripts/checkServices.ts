import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';
import { createHttp, startsWith } from '../../adapters/http';
import { connectPublicServices } from '../../adapters/publicServices';
import { version } from '../../app.json';
import { mercator } from '../../src/lib/camera';
import { boundsAround } from '../../src/lib/geo';
import { covers } from '../../src/lib/outline';
import type { Parcel } from '../../src/lib/parcel';
import { officeOf } from '../../src/lib/provinces';
import { fillTemplate } from '../../src/lib/tiles';
import type { Municipality } from '../../src/ports/cadastre';
import type { Place } from '../../src/ports/gazetteer';
import { createMemoryFiles } from '../phone/memoryFiles';
import type { Send } from '../phone/simulatedPhone';
import { upstream } from '../server/live';

// By default, a public track in Mijares (Ávila), whose download is under 2 MB.
const [reference = '05127A00509012', latitude = 40.2905667, longitude = -4.8413963] =
  process.argv.slice(2);
const point = { latitude: Number(latitude), longitude: Number(longitude) };
const PAUSE_MS = 1000;
const TIMEOUT_MS = 20_000;

const send: Send = (url, init) => fetch(upstream(url), init);
const { cadastre, gazetteer, baseMaps } = connectPublicServices(
  send,
  createMemoryFiles(send),
  version,
);
const { signal } = new AbortController();
const box = boundsAround(point, 50);
const { minX: x, minY: y } = mercator.xyz(box, 16);
const tile = { z: 16, x, y };
let municipality: Municipality | undefined;
let place: Place | undefined;

const holdsThePoint = (parcels: Parcel[]) =>
  parcels.some(parcel => parcel.reference === reference && covers(parcel.outline, point));

async function expectTile(layer: 'street' | 'topo', signature: string) {
  const bytes = await createHttp(send, version).get(
    fillTemplate(baseMaps.sources[layer].urlTemplate, tile),
    TIMEOUT_MS,
    signal,
  );
  assert(startsWith(bytes, signature), 'The tile is not the expected kind of image');
}

const CHECKS: Record<string, () => Promise<unknown>> = {
  'Coordinates to reference': async () => {
    const answer = await cadastre.referenceAt(point, signal);
    assert.equal(answer.kind === 'parcel' ? answer.reference : answer.kind, reference);
  },
  'Reference to record': async () => {
    const details = await cadastre.detailsOf(reference, signal);
    assert.equal(details?.municipalityCode, reference.slice(0, 5));
    assert(
      details.landUse && details.areaM2 && details.officialAddress,
      `Fields are missing: ${JSON.stringify(details)}`,
    );
  },
  'WFS, one parcel': async () =>
    assert(
      holdsThePoint(await cadastre.piecesOf(reference, signal)),
      'The outline misses the point',
    ),
  'WFS, a box': async () =>
    assert(holdsThePoint(await cadastre.parcelsIn(box, signal)), 'The parcel is not in the box'),
  'WMS overlay': () => cadastre.overlayImage(box, { width: 256, height: 256 }, signal),
  'Municipality feed': async () => {
    municipality = (await cadastre.municipalitiesOf(officeOf(reference), signal)).find(({ code }) =>
      reference.startsWith(code),
    );
    assert(municipality, 'The municipality is not listed');
  },
  'Municipality download': async () => {
    assert(municipality, 'Not tried without the feed');
    let wasFound = false;
    await cadastre.downloadParcels(municipality, {
      signal,
      async onSize() {},
      onProgress() {},
      async onBatch(parcels) {
        wasFound ||= holdsThePoint(parcels);
      },
    });
    assert(wasFound, 'The parcel is not in the download');
  },
  'Place search': async () => {
    place = (await gazetteer.search('Mijares', signal)).find(
      ({ kind, province }) => kind === 'municipality' && province === 'Ávila',
    );
    assert(place, 'Mijares was not found');
  },
  'Place position': async () =>
    assert(place && (await gazetteer.locate(place, signal)), 'Mijares has no position'),
  'Orthophoto tile': () => baseMaps.fetchOrthophoto(tile, signal),
  'Topographic tile': () => expectTile('topo', '\xff\xd8'),
  'Street tile': () => expectTile('street', '\x89PNG'),
};

async function checkAll() {
  for (const [name, check] of Object.entries(CHECKS)) {
    try {
      await check();
      console.log(`as expected  ${name}`);
    } catch (error) {
      console.log(`DIFFERS      ${name}: ${(error as Error).message}`);
      process.exitCode = 1;
    }
    await setTimeout(PAUSE_MS);
  }
}

checkAll();
