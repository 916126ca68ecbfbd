import { type Outline, toGeometry } from '../lib/outline';
import type { Database } from '../ports/database';

/** A row must fit Android's 2 MB cursor window, so a longer geometry is read in parts. */
const PART_LENGTH = 500_000;

export const GEOMETRY_START = `substr(geometry, 1, ${PART_LENGTH}) AS geometry`;

export const writeOutline = (outline: Outline) => JSON.stringify(toGeometry(outline));

/** Finishes reading a row that was selected with `GEOMETRY_START`. */
export async function readOutline(
  database: Database,
  table: 'parcels' | 'records',
  row: { id: number; geometry: string },
): Promise<Outline> {
  let text = row.geometry;
  while (!text.endsWith('}')) {
    const [next] = await database.query<{ part: string }>(
      `SELECT substr(geometry, ${
        text.length + 1
      }, ${PART_LENGTH}) AS part FROM ${table} WHERE rowid = ?`,
      [row.id],
    );
    if (!next?.part) {
      break;
    }
    text += next.part;
  }
  return (JSON.parse(text) as ReturnType<typeof toGeometry>).coordinates;
}
