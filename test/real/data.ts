import { readFileSync } from 'node:fs';
import path from 'node:path';

export const dataFile = name => path.resolve(process.env.VEREDA_DATA, name);

export function readCsv(name) {
  const [header, ...rows] = readFileSync(dataFile(name), 'utf8')
    .trim()
    .split(/\r?\n/)
    .map(line => line.split(','));
  return rows.map(row => Object.fromEntries(header.map((column, index) => [column, row[index]])));
}

export const pointOf = row => ({
  latitude: Number(row.latitude),
  longitude: Number(row.longitude),
});
