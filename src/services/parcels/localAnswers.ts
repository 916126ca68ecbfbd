import { boundsAround, type LatLon } from '../../lib/geo';
import { joinPieces, NO_DETAILS } from '../../lib/parcel';
import { classByNumber, isPublic } from '../../lib/parcelClass';
import { parcelPart, readRural } from '../../lib/reference';
import type { ParcelRecord, RecordStore } from '../../offline/records';
import type { Coverage } from './coverage';
import type { HeldParcels } from './heldParcels';
import { type Surroundings, surroundingsOf } from './surroundings';

export interface Spot {
  point: LatLon;
  /** Public parcels this near are offered too. */
  reachM: number;
}

export interface ParcelAnswer extends ParcelRecord {
  origin: 'online' | 'download' | 'cache';
}

/** What the device can say without the network, and what it keeps from the network's answers. */
export function createLocalAnswers({
  held,
  coverage,
  records,
}: {
  held: HeldParcels;
  coverage: Coverage;
  records: RecordStore;
}) {
  /** All that the reference itself tells. */
  const bare = (reference: string): ParcelAnswer => ({
    ...NO_DETAILS,
    reference,
    municipalityCode: readRural(reference)?.municipalityCode ?? null,
    landUse: held.landUseOf(reference),
    shape: null,
    origin: 'online',
    dataDate: Date.now(),
  });

  return {
    bare,

    async around({ point, reachM }: Spot): Promise<Surroundings> {
      const surroundings = await surroundingsOf(held, point, reachM);
      const reference = surroundings.under ? undefined : (await records.covering(point))?.reference;
      return reference
        ? {
            ...surroundings,
            under: { reference, parcelClass: held.verdictFor(reference).shown, distanceM: 0 },
          }
        : surroundings;
    },

    async about(asked: string, spot?: Spot): Promise<ParcelAnswer | null> {
      const reference = parcelPart(asked);
      const [cached, found] = await Promise.all([
        records.find(reference),
        held.find(reference, spot && boundsAround(spot.point, spot.reachM)),
      ]);
      // The cache may hold another flat in the same building.
      const isOtherUnit = asked !== reference && asked !== cached?.fullReference;
      const record =
        cached && isOtherUnit ? { ...cached, fullReference: null, officialAddress: null } : cached;
      if (record) {
        // A full disk may cost the cache its order, but not the user their answer.
        records.markUsed(reference).catch(() => {});
      }
      if (!found) {
        return record && { ...record, origin: 'cache' };
      }
      const shape = joinPieces(await held.read(found.entries));
      const known = record ?? bare(reference);
      return {
        ...known,
        shape,
        areaM2: known.areaM2 ?? shape?.areaM2 ?? null,
        municipality: known.municipality ?? found.area?.name ?? null,
        municipalityCode: found.area?.municipalityCode ?? known.municipalityCode,
        origin: found.area ? 'download' : 'cache',
        dataDate: found.dataDate,
      };
    },

    whyNothingAt: coverage.whyNothingAt,

    /** Never rejects: the answer stands even if it cannot be cached. */
    async keep(answer: ParcelAnswer): Promise<void> {
      const { reference, landUse } = answer;
      await Promise.allSettled([
        records.save(answer),
        landUse && isPublic(classByNumber(reference)) && held.rememberLandUse(reference, landUse),
      ]);
    },
  };
}

export type LocalAnswers = ReturnType<typeof createLocalAnswers>;
