import { readRural } from './reference';

export type ParcelClass =
  | 'road'
  | 'livestock'
  | 'roadnet'
  | 'water'
  | 'otherPublic'
  | 'private'
  | 'urban'
  | 'unclassified';

export const NUMBER_BANDS: readonly { from: number; to: number; parcelClass: ParcelClass }[] = [
  { from: 1, to: 8999, parcelClass: 'private' },
  { from: 9000, to: 9000, parcelClass: 'water' },
  { from: 9001, to: 9050, parcelClass: 'road' },
  { from: 9051, to: 9100, parcelClass: 'livestock' },
  { from: 9101, to: 9200, parcelClass: 'roadnet' },
  { from: 9201, to: 9300, parcelClass: 'otherPublic' },
  { from: 9301, to: 9999, parcelClass: 'water' },
  { from: 10000, to: Infinity, parcelClass: 'private' },
];

/** The number table alone. What users see comes from `verdictOn`. */
export function classByNumber(reference: string): ParcelClass {
  const number = readRural(reference)?.parcel;
  if (number === undefined) {
    return 'urban';
  }
  return (
    NUMBER_BANDS.find(band => number >= band.from && number <= band.to)?.parcelClass ??
    'unclassified'
  );
}

export const isPublic = (parcelClass: ParcelClass) =>
  parcelClass !== 'private' && parcelClass !== 'urban' && parcelClass !== 'unclassified';

/** Parcel 9000 is the rural map's filler for land taxed as urban. */
export const isBuiltUpFiller = (reference: string) => readRural(reference)?.parcel === 9000;

/** Numbers 9001-9999: the tracks and streams that a finger or a fix can just miss. */
export const isPublicStrip = (reference: string) =>
  isPublic(classByNumber(reference)) && !isBuiltUpFiller(reference);
