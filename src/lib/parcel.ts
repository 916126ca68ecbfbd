import { type Bounds, boundsOf } from './geo';
import type { Outline } from './outline';

/** A parcel's shape. The cadastre gives one in several pieces as several of these. */
export interface Parcel {
  /** 14 characters. */
  reference: string;
  areaM2: number;
  bounds: Bounds;
  outline: Outline;
}

export interface LandUse {
  code: string;
  name: string;
}

/** What the cadastre's online record adds to a reference. */
export interface ParcelDetails {
  /** 20 characters, where one unit stands for the parcel. */
  fullReference: string | null;
  municipality: string | null;
  /** The cadastre's five digits, which differ from the INE's. */
  municipalityCode: string | null;
  placeName: string | null;
  officialAddress: string | null;
  /** The use that takes up most of the parcel. */
  landUse: LandUse | null;
  areaM2: number | null;
}

export const NO_DETAILS: ParcelDetails = {
  fullReference: null,
  municipality: null,
  municipalityCode: null,
  placeName: null,
  officialAddress: null,
  landUse: null,
  areaM2: null,
};

export function joinPieces(pieces: Parcel[]): Parcel | null {
  const [first] = pieces;
  if (!first) {
    return null;
  }
  const outline = pieces.flatMap(piece => piece.outline);
  return {
    reference: first.reference,
    areaM2: pieces.reduce((sum, piece) => sum + piece.areaM2, 0),
    bounds: pieces.length === 1 ? first.bounds : boundsOf(outline.flat()),
    outline,
  };
}
