import type { LandUse } from '../lib/parcel';
import type { Database } from '../ports/database';

/** Public parcels' recorded uses. They outlive the record cache, since they can change a class. */
export async function openLandUses(database: Database) {
  const rows = await database.query<LandUse & { reference: string }>(
    'SELECT reference, code, name FROM land_uses',
  );
  const known = new Map(rows.map(({ reference, ...landUse }) => [reference, landUse]));

  return {
    of: (reference: string): LandUse | null => known.get(reference) ?? null,
    remember(reference: string, landUse: LandUse): Promise<void> {
      known.set(reference, landUse);
      return database.batch([
        [
          'INSERT OR REPLACE INTO land_uses VALUES (?, ?, ?)',
          [reference, landUse.code, landUse.name],
        ],
      ]);
    },
  };
}

export type LandUses = Awaited<ReturnType<typeof openLandUses>>;
