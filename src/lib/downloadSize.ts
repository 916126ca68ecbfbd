import type { Bounds } from './geo';
import { countTiles } from './tiles';

export const IMAGERY_ZOOMS = [15, 16, 17, 18];
export const LARGEST_IMAGERY_BYTES = 1.5e9;
/** Downloads leave this much free, so that a track can still be recorded. */
export const RESERVED_BYTES = 50e6;
/** Parcels take about this many times the size of their zip. */
export const PARCEL_BYTES_PER_ZIP_BYTE = 5;

const TILE_BYTES = 25_000;
const HEADROOM = 1.2;

export interface ImageryRequest {
  bounds: Bounds;
  /** Null for no imagery. */
  zoom: number | null;
  /** The imagery that the device already holds for the area. */
  heldZoom: number | null;
}

export interface Refusal {
  reason: 'overLimit' | 'lowStorage';
  estimateBytes: number;
  neededBytes: number;
  freeBytes: number;
  /** The sharpest imagery that would be accepted. */
  zoomThatFits: number | null;
}

export function estimateImagery({ bounds, zoom, heldZoom }: ImageryRequest): number {
  const upTo = (level: number | null) => (level ? countTiles(bounds, level) * TILE_BYTES : 0);
  return Math.max(0, upTo(zoom) - upTo(heldZoom));
}

/** Imagery that would eat into the reserve is refused now, rather than stopped halfway. */
const roomFor = (bytes: number) => bytes && Math.max(bytes * HEADROOM, bytes + RESERVED_BYTES);

export function findRefusal(request: ImageryRequest, freeBytes: number): Refusal | null {
  const fits = (bytes: number) => bytes <= LARGEST_IMAGERY_BYTES && roomFor(bytes) <= freeBytes;
  const estimateBytes = estimateImagery(request);
  if (fits(estimateBytes)) {
    return null;
  }
  return {
    reason: estimateBytes > LARGEST_IMAGERY_BYTES ? 'overLimit' : 'lowStorage',
    estimateBytes,
    neededBytes: roomFor(estimateBytes),
    freeBytes,
    zoomThatFits:
      IMAGERY_ZOOMS.filter(zoom => fits(estimateImagery({ ...request, zoom }))).pop() ?? null,
  };
}
