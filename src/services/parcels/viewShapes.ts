import { LRUCache } from 'lru-cache';
import { degreesPerDp, type Viewport } from '../../lib/camera';
import { type Bounds, widen } from '../../lib/geo';
import { clipOutline, countVertices, type Polygon, simplifyOutline } from '../../lib/outline';
import { createPacer, type Pacer } from '../../lib/pacer';
import { isPublic, type ParcelClass } from '../../lib/parcelClass';
import { PARCEL_BUDGET } from '../../lib/shapeBudget';
import type { ParcelEntry } from '../../offline/parcelFile';
import { createEntryWindow } from './entryWindow';
import type { HeldParcels } from './heldParcels';

export interface ParcelShape {
  id: string;
  reference: string;
  parcelClass: ParcelClass;
  rings: Polygon;
  vertices: number;
}

export interface ViewShapes {
  shapes: ParcelShape[];
  /** What did not fit is left out whole, because a patchy subset would read as an answer. */
  leftOut: 'nothing' | 'private' | 'everything';
}

const TOLERANCE_DP = 0.4;
const MARGIN_SHARE = 0.3;
const WORTH_CLIPPING_VERTICES = 150;
/** From the finest drawing to the plainest. */
const EFFORTS = [
  { coarserBy: 0, clip: false },
  { coarserBy: 0, clip: true },
  { coarserBy: 1, clip: true },
  { coarserBy: 2, clip: true },
];

const fitsBudget = (shapes: ParcelShape[]) =>
  shapes.length <= PARCEL_BUDGET.shapes &&
  shapes.reduce((sum, shape) => sum + shape.vertices, 0) <= PARCEL_BUDGET.vertices;

const clipped = (shapes: ParcelShape[], bounds: Bounds) =>
  shapes.flatMap(shape =>
    shape.vertices < WORTH_CLIPPING_VERTICES
      ? shape
      : clipOutline([shape.rings], bounds).map(rings => ({
          ...shape,
          id: `${shape.id} ${bounds.join()}`,
          rings,
          vertices: countVertices([rings]),
        })),
  );

/** Turns a view into what the map can afford to draw. */
export function createViewShapes(held: HeldParcels) {
  const simplified = new LRUCache<number, WeakMap<ParcelEntry, ParcelShape[]>>({
    max: EFFORTS.length,
  });
  const entriesInView = createEntryWindow(held, MARGIN_SHARE);

  async function shapesOf(entries: ParcelEntry[], level: number, pacer: Pacer) {
    const ready = simplified.get(level) ?? new WeakMap<ParcelEntry, ParcelShape[]>();
    simplified.set(level, ready);
    const missing = new Map(
      entries.filter(entry => !ready.has(entry)).map(entry => [entry.key, entry]),
    );
    for (const { key, reference, parcelClass, outline } of await held.read(
      [...missing.values()],
      pacer,
    )) {
      const pieces = simplifyOutline(outline, degreesPerDp(level) * TOLERANCE_DP);
      ready.set(
        missing.get(key) as ParcelEntry,
        pieces.map((rings, piece) => ({
          id: `${key}.${piece}@${level}`,
          reference,
          parcelClass,
          rings,
          vertices: countVertices([rings]),
        })),
      );
      if (pacer.isDue()) {
        await pacer.rest();
      }
    }
    return entries.flatMap(entry => ready.get(entry) ?? []);
  }

  const withRecordedUse = (shape: ParcelShape) =>
    held.landUseOf(shape.reference)
      ? { ...shape, parcelClass: held.verdictFor(shape.reference).shown }
      : shape;

  return async function shapesFor(
    { bounds, zoom }: Viewport,
    signal: AbortSignal,
  ): Promise<ViewShapes> {
    const pacer = createPacer(signal);

    async function afford(entries: ParcelEntry[]) {
      for (const { coarserBy, clip } of entries.length <= PARCEL_BUDGET.shapes ? EFFORTS : []) {
        const whole = await shapesOf(entries, Math.round(zoom) - coarserBy, pacer);
        const shapes = clip ? clipped(whole, widen(bounds, MARGIN_SHARE)) : whole;
        if (fitsBudget(shapes)) {
          return shapes.map(withRecordedUse);
        }
      }
      return null;
    }

    const entries = await entriesInView(bounds, pacer);
    const all = await afford(entries);
    if (all) {
      return { shapes: all, leftOut: 'nothing' };
    }
    const network = await afford(entries.filter(entry => isPublic(entry.parcelClass)));
    return network
      ? { shapes: network, leftOut: 'private' }
      : { shapes: [], leftOut: 'everything' };
  };
}
