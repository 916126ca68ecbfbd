import { boundsAround, boundsAt, type LatLon, overlaps } from '../../lib/geo';
import { covers, metresToEdge } from '../../lib/outline';
import { isPublicStrip, type ParcelClass } from '../../lib/parcelClass';
import type { HeldParcels } from './heldParcels';

export interface Neighbour {
  reference: string;
  parcelClass: ParcelClass;
  /** 0 for the parcel under the point. */
  distanceM: number;
}

export interface Surroundings {
  under: Neighbour | null;
  /** Other public parcels within reach, nearest first. */
  nearby: Neighbour[];
}

export async function surroundingsOf(
  held: HeldParcels,
  point: LatLon,
  reachM: number,
): Promise<Surroundings> {
  const spot = boundsAt(point);
  const entries = await held.entriesIn(boundsAround(point, reachM));
  const parcels = await held.read(
    entries.filter(entry => overlaps(entry.bounds, spot) || isPublicStrip(entry.reference)),
  );
  const describe = (reference: string, distanceM: number): Neighbour => ({
    reference,
    parcelClass: held.verdictFor(reference).shown,
    distanceM,
  });

  // Where outlines overlap, as a building does its field, the smaller is the more exact answer.
  const [under] = parcels
    .filter(parcel => overlaps(parcel.bounds, spot) && covers(parcel.outline, point))
    .sort((a, b) => a.areaM2 - b.areaM2);

  const nearby = parcels
    .filter(({ reference }) => reference !== under?.reference && isPublicStrip(reference))
    .map(parcel => describe(parcel.reference, metresToEdge(parcel.outline, point, reachM)))
    .filter(({ distanceM }) => distanceM <= reachM)
    .sort((a, b) => a.distanceM - b.distanceM)
    .filter(
      (piece, index, all) => index === all.findIndex(other => other.reference === piece.reference),
    );

  return { under: under ? describe(under.reference, 0) : null, nearby };
}
