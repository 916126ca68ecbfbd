import { type Bounds, encloses, overlaps, widen } from '../../lib/geo';
import type { Pacer } from '../../lib/pacer';
import type { ParcelEntry } from '../../offline/parcelFile';
import type { HeldParcels } from './heldParcels';

/**
 * `entriesIn` for a box that moves a little at a time. It reads the index with a margin, a share
 * of the box's size, so that most moves need no query. An entry in reach keeps its identity.
 */
export function createEntryWindow(
  held: HeldParcels,
  marginShare: number,
): HeldParcels['entriesIn'] {
  let latest: { revision: number; bounds: Bounds; entries: ParcelEntry[] } | undefined;

  return async (bounds: Bounds, pacer?: Pacer) => {
    const revision = held.revision.getState();
    let around = latest;
    if (
      around?.revision !== revision ||
      !encloses(around.bounds, bounds) ||
      !encloses(widen(bounds, 4 * marginShare), around.bounds)
    ) {
      const wider = widen(bounds, marginShare);
      const seen = new Map(around?.entries.map(entry => [entry.key, entry]));
      const entries = (await held.entriesIn(wider, pacer)).map(
        entry => seen.get(entry.key) ?? entry,
      );
      around = latest = { revision, bounds: wider, entries };
    }
    return around.entries.filter(entry => overlaps(entry.bounds, bounds));
  };
}
