import type { Bounds } from './geo';

/**
 * One fixed grid, of about 500 m, indexes downloaded parcels and cuts up online requests.
 * Cell numbers are stored, so these three values are part of the storage format.
 */
const CELL_WIDTH = 0.006;
const CELL_HEIGHT = 0.0045;
const ROWS = 100_000;

export function cellsOver(bounds: Bounds): number[] {
  const cells = [];
  const lastColumn = Math.floor((bounds[2] + 180) / CELL_WIDTH);
  const lastRow = Math.floor((bounds[3] + 90) / CELL_HEIGHT);
  for (let column = Math.floor((bounds[0] + 180) / CELL_WIDTH); column <= lastColumn; column++) {
    for (let row = Math.floor((bounds[1] + 90) / CELL_HEIGHT); row <= lastRow; row++) {
      cells.push(column * ROWS + row);
    }
  }
  return cells;
}

export function boundsOfCell(cell: number): Bounds {
  const west = Math.floor(cell / ROWS) * CELL_WIDTH - 180;
  const south = (cell % ROWS) * CELL_HEIGHT - 90;
  return [west, south, west + CELL_WIDTH, south + CELL_HEIGHT];
}
