import type { LatLon } from '../lib/geo';
import { covers } from '../lib/outline';
import type { Parcel, ParcelDetails } from '../lib/parcel';
import { classByNumber } from '../lib/parcelClass';
import { provinceOf } from '../lib/provinces';
import { readRural } from '../lib/reference';
import type { Database } from '../ports/database';
import { GEOMETRY_START, readOutline, writeOutline } from './geometryColumn';
import { type BoundsColumns, boundsFrom, placeholders } from './sql';

const MOST_RECORDS = 500;

export interface ParcelRecord extends ParcelDetails {
  reference: string;
  shape: Parcel | null;
  /** When the cadastre gave this answer, or the date of the downloaded edition. */
  dataDate: number;
}

type Row = Omit<ParcelRecord, 'shape' | 'landUse'> &
  BoundsColumns & { id: number; code: string | null; name: string; geometry: string | null };

const SELECT = `SELECT rowid AS id, reference, full_reference AS fullReference, municipality,
  municipality_code AS municipalityCode, place_name AS placeName,
  official_address AS officialAddress, land_use_code AS code, land_use_name AS name,
  area_m2 AS areaM2, fetched_at AS dataDate, west, south, east, north, ${GEOMETRY_START}
  FROM records`;

// A counter orders the uses, since the clock can repeat or go back.
const NEXT_USE = '(SELECT coalesce(max(last_use), 0) + 1 FROM records)';

/** The latest online answers, least recently used out first. */
export function createRecordStore(database: Database) {
  async function toRecord(row: Row): Promise<ParcelRecord> {
    const { id, code, name, geometry, west, south, east, north, ...record } = row;
    return {
      ...record,
      landUse: code ? { code, name } : null,
      shape: geometry
        ? {
            reference: record.reference,
            areaM2: record.areaM2 ?? 0,
            bounds: boundsFrom({ west, south, east, north }),
            outline: await readOutline(database, 'records', { id, geometry }),
          }
        : null,
    };
  }

  return {
    async find(reference: string): Promise<ParcelRecord | null> {
      const [row] = await database.query<Row>(`${SELECT} WHERE reference = ?`, [reference]);
      return row ? toRecord(row) : null;
    },

    async covering(point: LatLon): Promise<ParcelRecord | null> {
      const { latitude, longitude } = point;
      const rows = await database.query<Row>(
        `${SELECT} WHERE west <= ? AND east >= ? AND south <= ? AND north >= ? ORDER BY fetched_at DESC`,
        [longitude, longitude, latitude, latitude],
      );
      const records = await Promise.all(rows.map(toRecord));
      return records.find(({ shape }) => shape && covers(shape.outline, point)) ?? null;
    },

    markUsed: (reference: string) =>
      database.batch([
        [`UPDATE records SET last_use = ${NEXT_USE} WHERE reference = ?`, [reference]],
      ]),

    save(record: ParcelRecord): Promise<void> {
      const { reference, municipalityCode, landUse, shape } = record;
      const rural = readRural(reference);
      const facts = [
        reference,
        provinceOf(municipalityCode ?? '')?.code ?? null,
        municipalityCode,
        rural?.sector ?? null,
        rural?.polygon ?? null,
        rural?.parcel ?? null,
        classByNumber(reference),
        record.fullReference,
        record.municipality,
        record.placeName,
        record.officialAddress,
        landUse?.code ?? null,
        landUse?.name ?? null,
        record.areaM2,
        record.dataDate,
      ];
      const geometry = shape
        ? [...shape.bounds, writeOutline(shape.outline)]
        : Array<null>(5).fill(null);
      return database.batch([
        [
          `INSERT OR REPLACE INTO records VALUES (${placeholders(
            facts.length,
          )}, ${NEXT_USE}, ${placeholders(geometry.length)})`,
          [...facts, ...geometry],
        ],
        [
          `DELETE FROM records WHERE last_use <= (SELECT last_use FROM records ORDER BY last_use DESC LIMIT 1 OFFSET ${MOST_RECORDS})`,
        ],
      ]);
    },
  };
}

export type RecordStore = ReturnType<typeof createRecordStore>;
