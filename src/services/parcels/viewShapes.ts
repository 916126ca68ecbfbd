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
/** At this zoom and above, simplification removes too few vertices to be worth its cost. */
const FULL_DETAIL_ZOOM = 18;
const MARGIN_RATIO = 0.3;
const MIN_VERTICES_TO_CLIP = 150;
/** Tried in order, most detailed first, until the shapes fit `PARCEL_BUDGET`. */
const DETAIL_LEVELS = [
  { zoomReduction: 0, shouldClip: false },
  { zoomReduction: 0, shouldClip: true },
  { zoomReduction: 1, shouldClip: true },
  { zoomReduction: 2, shouldClip: true },
];

const fitsBudget = (shapes: ParcelShape[]) =>
  shapes.length <= PARCEL_BUDGET.shapes &&
  shapes.reduce((sum, shape) => sum + shape.vertices, 0) <= PARCEL_BUDGET.vertices;

async function clipShapes(shapes: ParcelShape[], bounds: Bounds, pacer: Pacer) {
  const clippedShapes: ParcelShape[] = [];
  for (const shape of shapes) {
    if (shape.vertices < MIN_VERTICES_TO_CLIP) {
      clippedShapes.push(shape);
      continue;
    }
    for (const rings of clipOutline([shape.rings], bounds)) {
      clippedShapes.push({
        ...shape,
        id: `${shape.id} ${bounds.join()}`,
        rings,
        vertices: countVertices([rings]),
      });
    }
    if (pacer.isDue()) {
      await pacer.rest();
    }
  }
  return clippedShapes;
}

/** Returns a function that converts a viewport to shapes within `PARCEL_BUDGET`. */
export function createViewShapes(held: HeldParcels) {
  const shapeCachesByZoom = new LRUCache<number, WeakMap<ParcelEntry, ParcelShape[]>>({
    max: DETAIL_LEVELS.length,
  });
  const getEntries = createEntryWindow(held, MARGIN_RATIO);

  async function buildShapes(entries: ParcelEntry[], zoom: number, pacer: Pacer) {
    const shapeCache = shapeCachesByZoom.get(zoom) ?? new WeakMap<ParcelEntry, ParcelShape[]>();
    shapeCachesByZoom.set(zoom, shapeCache);
    const uncachedByKey = new Map(
      entries.filter(entry => !shapeCache.has(entry)).map(entry => [entry.key, entry]),
    );
    const parcels = await held.read([...uncachedByKey.values()], pacer);
    for (const { key, reference, parcelClass, outline } of parcels) {
      const polygons =
        zoom >= FULL_DETAIL_ZOOM
          ? outline
          : simplifyOutline(outline, degreesPerDp(zoom) * TOLERANCE_DP);
      shapeCache.set(
        uncachedByKey.get(key) as ParcelEntry,
        polygons.map((rings, index) => ({
          id: `${key}.${index}@${zoom}`,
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
    return entries.flatMap(entry => shapeCache.get(entry) ?? []);
  }

  const applyLandUse = (shape: ParcelShape) =>
    held.landUseOf(shape.reference)
      ? { ...shape, parcelClass: held.verdictFor(shape.reference).shown }
      : shape;

  /** Returns null when `entries` exceed `PARCEL_BUDGET` at every detail level. */
  async function fitToBudget(entries: ParcelEntry[], { bounds, zoom }: Viewport, pacer: Pacer) {
    if (entries.length > PARCEL_BUDGET.shapes) {
      return null;
    }
    const detailZoom = Math.min(FULL_DETAIL_ZOOM, Math.round(zoom));
    for (const { zoomReduction, shouldClip } of DETAIL_LEVELS) {
      let shapes = await buildShapes(entries, detailZoom - zoomReduction, pacer);
      if (shouldClip) {
        shapes = await clipShapes(shapes, widen(bounds, MARGIN_RATIO), pacer);
      }
      if (fitsBudget(shapes)) {
        return shapes.map(applyLandUse);
      }
    }
    return null;
  }

  return async function getViewShapes(
    viewport: Viewport,
    signal: AbortSignal,
  ): Promise<ViewShapes> {
    const pacer = createPacer(signal);
    const entries = await getEntries(viewport.bounds, pacer);
    const allShapes = await fitToBudget(entries, viewport, pacer);
    if (allShapes) {
      return { shapes: allShapes, leftOut: 'nothing' };
    }
    const publicEntries = entries.filter(entry => isPublic(entry.parcelClass));
    const publicShapes = await fitToBudget(publicEntries, viewport, pacer);
    return publicShapes
      ? { shapes: publicShapes, leftOut: 'private' }
      : { shapes: [], leftOut: 'everything' };
  };
}
