import { MAX_ZOOM } from '../lib/camera';
import type { FailureKind } from '../lib/failure';
import type { Bounds } from '../lib/geo';
import type { Database, SqlValue, Statement } from '../ports/database';
import { type BoundsColumns, boundsFrom, placeholders } from './sql';

export type AreaStatus = 'queued' | 'downloading' | 'ready' | 'failed' | 'stale';

export interface Area {
  id: string;
  provinceCode: string;
  municipalityCode: string;
  name: string;
  bounds: Bounds;
  status: AreaStatus;
  /** Why the last download or refresh stopped. */
  failure: FailureKind | null;
  bytes: number;
  /** The imagery asked for, and the imagery that is complete. Null for none. */
  wantedZoom: number | null;
  imageryZoom: number | null;
  /** The database that answers, whatever the status, and the date of its edition. */
  copy: string | null;
  sourceUpdated: number | null;
  downloadedAt: number | null;
  /** The database being built. It has an edition date only once it is whole. */
  draft: string | null;
  draftUpdated: number | null;
  /** What a stopped download keeps for its retry, on top of `bytes`. */
  draftBytes: number;
}

/** Files that no area uses any more. They are listed until really gone, to survive a crash. */
export interface Leftover {
  id: number;
  kind: 'database' | 'tiles';
  name: string;
  zoom: number | null;
}

type Row = Omit<Area, 'bounds'> & BoundsColumns;

const COLUMNS: Record<keyof Row, string> = {
  id: 'id',
  provinceCode: 'province_code',
  municipalityCode: 'municipality_code',
  name: 'municipality_name',
  west: 'west',
  south: 'south',
  east: 'east',
  north: 'north',
  status: 'status',
  failure: 'failure',
  bytes: 'bytes',
  wantedZoom: 'wanted_zoom',
  imageryZoom: 'imagery_zoom',
  copy: 'copy',
  sourceUpdated: 'source_updated',
  downloadedAt: 'downloaded_at',
  draft: 'draft',
  draftUpdated: 'draft_updated',
  draftBytes: 'draft_bytes',
};
const FIELDS = Object.keys(COLUMNS) as (keyof Row)[];
const NAMES = Object.values(COLUMNS);

function valuesOf({ bounds: [west, south, east, north], ...rest }: Area): SqlValue[] {
  const row: Row = { ...rest, west, south, east, north };
  return FIELDS.map(field => row[field]);
}

const leave = (kind: Leftover['kind'], name: string, zoom: number | null = null): Statement => [
  'INSERT INTO leftovers (kind, name, zoom) VALUES (?, ?, ?)',
  [kind, name, zoom],
];

/** Whatever an area stops pointing at is listed for removal in the same transaction. */
function abandoned(before: Area, after: Area | null): Statement[] {
  const statements = [before.copy, before.draft].flatMap(name =>
    name && name !== after?.copy && name !== after?.draft ? [leave('database', name)] : [],
  );
  const keptZoom = after?.wantedZoom ?? 0;
  if (before.wantedZoom && keptZoom < before.wantedZoom) {
    statements.push(['DELETE FROM area_tiles WHERE area_id = ? AND z > ?', [before.id, keptZoom]]);
    const levels = keptZoom
      ? Array.from({ length: MAX_ZOOM - keptZoom }, (_, step) => keptZoom + 1 + step)
      : [null];
    statements.push(...levels.map(zoom => leave('tiles', before.id, zoom)));
  }
  return statements;
}

export const createAreaStore = (database: Database) => ({
  async list(): Promise<Area[]> {
    const rows = await database.query<Row>(
      `SELECT ${FIELDS.map(field => `${COLUMNS[field]} AS ${field}`).join()} FROM areas`,
    );
    return rows.map(({ west, south, east, north, ...rest }) => ({
      ...rest,
      bounds: boundsFrom({ west, south, east, north }),
    }));
  },

  add: (area: Area) =>
    database.batch([
      [
        `INSERT INTO areas (${NAMES.join()}) VALUES (${placeholders(NAMES.length)})`,
        valuesOf(area),
      ],
    ]),

  replace: (before: Area, after: Area) =>
    database.batch([
      [
        `UPDATE areas SET ${NAMES.map(name => `${name} = ?`).join()} WHERE id = ?`,
        [...valuesOf(after), before.id],
      ],
      ...abandoned(before, after),
    ]),

  remove: (area: Area) =>
    database.batch([...abandoned(area, null), ['DELETE FROM areas WHERE id = ?', [area.id]]]),

  leftovers: () => database.query<Leftover>('SELECT id, kind, name, zoom FROM leftovers'),

  forgetLeftover: (id: number) => database.batch([['DELETE FROM leftovers WHERE id = ?', [id]]]),
});

export type AreaStore = ReturnType<typeof createAreaStore>;
