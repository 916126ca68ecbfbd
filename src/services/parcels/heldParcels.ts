import { LRUCache } from 'lru-cache';
import { createStore } from 'zustand/vanilla';
import { type Bounds, overlaps } from '../../lib/geo';
import { cellsOver } from '../../lib/grid';
import type { Pacer } from '../../lib/pacer';
import type { LandUse, Parcel } from '../../lib/parcel';
import { readRural } from '../../lib/reference';
import { verdictOn } from '../../lib/verdict';
import type { CellCache } from '../../offline/cellCache';
import type { LandUses } from '../../offline/landUses';
import type { ParcelEntry, ParcelFile } from '../../offline/parcelFile';
import type { AreaLibrary } from '../areas/areaLibrary';

export type HeldParcel = ParcelEntry & Parcel;

const DECODED_VERTICES = 120_000;
const READ_PARCELS = 200;
const READ_VERTICES = 5000;

/** Groups small enough to decode without holding up the screen. */
function inGroups(entries: ParcelEntry[]): ParcelEntry[][] {
  const groups: ParcelEntry[][] = [];
  let vertices = 0;
  for (const entry of entries) {
    const group = groups.at(-1);
    vertices += entry.vertices;
    if (
      group?.[0]?.file === entry.file &&
      group.length < READ_PARCELS &&
      vertices <= READ_VERTICES
    ) {
      group.push(entry);
    } else {
      groups.push([entry]);
      vertices = entry.vertices;
    }
  }
  return groups;
}

/** Each fetched cell brings its own copy of a parcel that crosses its edge. */
const withoutRepeats = (entries: ParcelEntry[]) => [
  ...new Map(
    entries.map(entry => [`${entry.reference} ${entry.areaM2} ${entry.vertices}`, entry]),
  ).values(),
];

/** Every outline on the device: downloaded areas first, then cells fetched online. */
export function createHeldParcels({
  areas,
  cellCache,
  landUses,
}: {
  areas: AreaLibrary;
  cellCache: CellCache;
  landUses: LandUses;
}) {
  /** Rises whenever an answer from here might change. */
  const revision = createStore(() => 0);
  const changed = () => revision.setState(count => count + 1);
  const decoded = new LRUCache<string, HeldParcel>({
    maxSize: DECODED_VERTICES,
    sizeCalculation: parcel => parcel.vertices,
  });

  const copies = () =>
    areas
      .answering()
      .map(area => area.copy)
      .join();
  let knownCopies = copies();
  areas.store.subscribe(() => {
    if (knownCopies !== copies()) {
      knownCopies = copies();
      changed();
    }
  });

  async function search(file: ParcelFile, cells: number[], bounds: Bounds, pacer?: Pacer) {
    const found = new Map<number, ParcelEntry>();
    for (const cell of cells) {
      for (const entry of await file.entriesIn(cell, bounds)) {
        found.set(entry.id, entry);
      }
      if (pacer?.isDue()) {
        await pacer.rest();
      }
    }
    return [...found.values()];
  }

  async function downloadedIn(bounds: Bounds, pacer?: Pacer): Promise<ParcelEntry[]> {
    const inReach = areas.answering().filter(area => overlaps(area.bounds, bounds));
    const files = await Promise.all(inReach.map(area => areas.openCopy(area.copy)));
    let entries: ParcelEntry[] = [];
    for (const file of files) {
      entries = entries.concat(await search(file, cellsOver(bounds), bounds, pacer));
    }
    return entries;
  }

  const freshCells = (bounds: Bounds) => cellsOver(bounds).filter(cellCache.fetchedAt);

  return {
    revision,
    changed,
    /** Names the set of downloaded copies that answer. */
    downloadsKey: () => knownCopies,
    downloadedIn,

    async entriesIn(bounds: Bounds, pacer?: Pacer): Promise<ParcelEntry[]> {
      const downloaded = await downloadedIn(bounds, pacer);
      const fetched = await search(cellCache.file, freshCells(bounds), bounds, pacer);
      if (fetched.length === 0) {
        return downloaded;
      }
      const taken = new Set(downloaded.map(entry => entry.reference));
      // The oldest copy wins, so a shape keeps its key as more cells arrive.
      const others = fetched
        .filter(entry => !taken.has(entry.reference))
        .sort((a, b) => b.id - a.id);
      return downloaded.concat(withoutRepeats(others));
    },

    /** All the pieces of one parcel, and where they came from. `near` spares opening other areas. */
    async find(reference: string, near?: Bounds) {
      const code = readRural(reference)?.municipalityCode;
      const likeliestFirst = areas
        .answering()
        .filter(area => !near || overlaps(area.bounds, near))
        .sort((a, b) => Number(b.municipalityCode === code) - Number(a.municipalityCode === code));
      let unreadable: unknown;
      for (const area of likeliestFirst) {
        try {
          const entries = await (await areas.openCopy(area.copy)).entriesFor(reference);
          if (entries.length > 0) {
            return { entries, area, dataDate: area.sourceUpdated };
          }
        } catch (error) {
          // One damaged area must not silence the others.
          unreadable = error;
        }
      }
      const entries = withoutRepeats(await cellCache.file.entriesFor(reference));
      const dataDate = entries
        .flatMap(entry => freshCells(entry.bounds))
        .map(cellCache.fetchedAt)[0];
      if (!dataDate && unreadable) {
        throw unreadable;
      }
      return dataDate ? { entries, area: null, dataDate } : null;
    },

    /** Adds the outlines. The order is not kept. */
    async read(entries: ParcelEntry[], pacer?: Pacer): Promise<HeldParcel[]> {
      const parcels = entries.flatMap(entry => decoded.get(entry.key) ?? []);
      for (const group of inGroups(entries.filter(entry => !decoded.has(entry.key)))) {
        const name = group[0]?.file ?? '';
        const file = name === cellCache.file.name ? cellCache.file : await areas.openCopy(name);
        const outlines = await file.outlinesOf(group.map(entry => entry.id));
        for (const entry of group) {
          const outline = outlines.get(entry.id);
          if (outline) {
            const parcel = { ...entry, outline };
            decoded.set(entry.key, parcel);
            parcels.push(parcel);
          }
        }
        if (pacer?.isDue()) {
          await pacer.rest();
        }
      }
      return parcels;
    },

    landUseOf: landUses.of,

    verdictFor: (reference: string) => verdictOn(reference, landUses.of(reference)?.code),

    async rememberLandUse(reference: string, landUse: LandUse): Promise<void> {
      if (landUses.of(reference)?.code !== landUse.code) {
        await landUses.remember(reference, landUse).finally(changed);
      }
    },
  };
}

export type HeldParcels = ReturnType<typeof createHeldParcels>;
