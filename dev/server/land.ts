import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { strFromU8, unzipSync } from 'fflate';
import { readParcelArchive } from '../../adapters/catastro/parcelArchive';
import { type Bounds, boundsAt, boundsOf, type LatLon, overlaps } from '../../src/lib/geo';
import { covers } from '../../src/lib/outline';
import type { Parcel } from '../../src/lib/parcel';
import { type DescribedParcel, generateSampleParcels } from '../sample/parcels';
import { SAMPLE } from '../sample/plan';
import { writeGml, zipMunicipality } from './gml';

export interface ServedMunicipality {
  code: string;
  name: string;
  /** YYYY-MM-DD. */
  updated: string;
  parcels: DescribedParcel[];
  zip?: Uint8Array;
}

const ZIP_NAME = /A\.ES\.SDGC\.CP\.(\d{5})\.zip$/;

export async function readMunicipality(file: string): Promise<Required<ServedMunicipality>> {
  const zip = await readFile(file);
  const parcels: Parcel[] = [];
  await readParcelArchive(
    {
      size: zip.length,
      read: async (position, length) => zip.subarray(position, position + length),
    },
    {
      signal: new AbortController().signal,
      onProgress() {},
      async onBatch(batch) {
        parcels.push(...batch);
      },
    },
  );
  const [[member = '', bytes = new Uint8Array()] = []] = Object.entries(
    unzipSync(zip, { filter: ({ name }) => name.endsWith('.xml') }),
  );
  const metadata = strFromU8(bytes, true);
  const code = ZIP_NAME.exec(file)?.[1] ?? /\d{5}/.exec(member)?.[0] ?? SAMPLE.code;
  return {
    code,
    name: new RegExp(`${code}-([^<]+?)\\s*[<(]`).exec(metadata)?.[1] ?? code,
    updated: /\d{4}-\d\d-\d\d(?=<)/.exec(metadata)?.[0] ?? SAMPLE.updated,
    parcels,
    zip,
  };
}

/** The invented municipality, and every real one in the folder. */
export async function loadMunicipalities(folder?: string): Promise<ServedMunicipality[]> {
  const files = folder
    ? (await readdir(folder))
        .filter(name => ZIP_NAME.test(name))
        .map(name => path.join(folder, name))
    : [];
  return [
    { ...SAMPLE, parcels: generateSampleParcels() },
    ...(await Promise.all(files.map(readMunicipality))),
  ];
}

export function createLand(served: ServedMunicipality[]) {
  const municipalities = served.map(municipality => ({
    ...municipality,
    parcels: municipality.parcels.map(parcel => ({ ...parcel, municipality })),
    bounds: boundsOf(municipality.parcels.flatMap(parcel => parcel.outline.flat())),
    zip:
      municipality.zip ?? zipMunicipality(municipality.code, writeGml(municipality.parcels, 25830)),
  }));

  const parcelsIn = (bounds: Bounds) =>
    municipalities
      .filter(each => overlaps(each.bounds, bounds))
      .flatMap(each => each.parcels.filter(parcel => overlaps(parcel.bounds, bounds)));

  return {
    municipalities,
    parcelsIn,
    parcelAt: (point: LatLon) =>
      parcelsIn(boundsAt(point)).find(parcel => covers(parcel.outline, point)),
    piecesOf: (reference: string) =>
      municipalities.flatMap(each =>
        each.parcels.filter(parcel => parcel.reference === reference.slice(0, 14)),
      ),
  };
}

export type Land = ReturnType<typeof createLand>;
export type ServedParcel = ReturnType<Land['parcelsIn']>[number];
