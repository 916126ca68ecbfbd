import type { Tile } from '../lib/tiles';
import type { Database } from '../ports/database';
import { insertRows } from './sql';

export interface StoredTile extends Tile {
  filePath: string;
  bytes: number;
}

/** A tile is listed only after its file is whole, so a retry can trust the list. */
export const createTileIndex = (database: Database) => ({
  async rowsHeld(areaId: string, z: number, x: number): Promise<Set<number>> {
    const rows = await database.query<{ y: number }>(
      'SELECT y FROM area_tiles WHERE area_id = ? AND z = ? AND x = ?',
      [areaId, z, x],
    );
    return new Set(rows.map(row => row.y));
  },

  add: (areaId: string, tiles: StoredTile[]) =>
    database.batch(
      insertRows(
        'INSERT OR REPLACE INTO area_tiles',
        tiles.map(tile => [areaId, tile.z, tile.x, tile.y, tile.filePath, tile.bytes]),
      ),
    ),

  async bytesOf(areaId: string): Promise<number> {
    const [row] = await database.query<{ bytes: number }>(
      'SELECT total(bytes) AS bytes FROM area_tiles WHERE area_id = ?',
      [areaId],
    );
    return row?.bytes ?? 0;
  },
});

export type TileIndex = ReturnType<typeof createTileIndex>;
