import { type Bounds, encloses, overlaps, widen } from '../../lib/geo';
import type { Pacer } from '../../lib/pacer';
import type { ParcelEntry } from '../../offline/parcelFile';
import type { HeldParcels } from './heldParcels';

/** The cached bounds are reduced when they exceed the requested ones by this many margins. */
const MAX_MARGIN_COUNT = 4;

/** Returns up to four boxes, which may overlap, that cover `bounds` minus `excludedBounds`. */
function subtractBounds(bounds: Bounds, excludedBounds: Bounds): Bounds[] {
  const [west, south, east, north] = bounds;
  const [excludedWest, excludedSouth, excludedEast, excludedNorth] = excludedBounds;
  const boxes: Bounds[] = [
    [west, south, excludedWest, north],
    [excludedEast, south, east, north],
    [west, south, east, excludedSouth],
    [west, excludedNorth, east, north],
  ];
  return boxes.filter(box => box[0] < box[2] && box[1] < box[3]);
}

/**
 * Caches `held.entriesIn` for bounds that move in small steps. Each query is widened by
 * `marginRatio` of its size and skips what is already cached. Entries keep their object identity.
 */
export function createEntryWindow(
  held: HeldParcels,
  marginRatio: number,
): HeldParcels['entriesIn'] {
  let cache: { revision: number; bounds: Bounds; entries: ParcelEntry[] } | undefined;

  async function loadEntries(bounds: Bounds, revision: number, pacer?: Pacer) {
    const previous = cache;
    if (previous?.revision !== revision || !overlaps(previous.bounds, bounds)) {
      const previousByKey = new Map(previous?.entries.map(entry => [entry.key, entry]));
      const loaded = await held.entriesIn(bounds, pacer);
      return loaded.map(entry => previousByKey.get(entry.key) ?? entry);
    }
    const loadedBoxes = [previous.bounds];
    const isLoaded = (entry: ParcelEntry) => loadedBoxes.some(box => overlaps(entry.bounds, box));
    let entries = previous.entries.filter(entry => overlaps(entry.bounds, bounds));
    for (const box of subtractBounds(bounds, previous.bounds)) {
      const boxEntries = await held.entriesIn(box, pacer);
      entries = entries.concat(boxEntries.filter(entry => !isLoaded(entry)));
      loadedBoxes.push(box);
    }
    return entries;
  }

  function getCachedEntries(bounds: Bounds, revision: number) {
    const isHit =
      cache?.revision === revision &&
      encloses(cache.bounds, bounds) &&
      encloses(widen(bounds, MAX_MARGIN_COUNT * marginRatio), cache.bounds);
    return isHit ? cache?.entries : undefined;
  }

  return async function getEntries(bounds, pacer) {
    const revision = held.revision.getState();
    let entries = getCachedEntries(bounds, revision);
    if (!entries) {
      const paddedBounds = widen(bounds, marginRatio);
      entries = await loadEntries(paddedBounds, revision, pacer);
      cache = { revision, bounds: paddedBounds, entries };
    }
    return entries.filter(entry => overlaps(entry.bounds, bounds));
  };
}
