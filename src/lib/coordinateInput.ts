import { isInSpain, type LatLon } from './geo';
import { fromUtm, isSpanishUtm } from './utm';

export type CoordinateFault = 'outsideSpain' | 'unreadableCoordinates' | 'missingZone';

const LABELS =
  /\b(?:ETRS ?-?89|WGS ?-?84|UTM|HUSO|ZON[AE]|LAT(?:ITUDE?)?|LONG?(?:ITUDE?)?|LNG|GEO|[XY])\b\.? ?[:=]?|[()[\]{}]/g;

const DECIMAL = '\\d{1,3}(?:[.,]\\d+)?';
const SEPARATOR = '(?: ?[,;/] ?| )';

const SIGNED = `[-+]? ?${DECIMAL}(?: ?°(?: ?${DECIMAL} ?'(?: ?${DECIMAL} ?")?)?)?`;
// Hemisphere letters show where an angle ends, so its marks may be missing.
const LOOSE = `-?${DECIMAL}(?:[°': ]+${DECIMAL}){0,2}[°'" ]*`;
const LETTER = '[NSEWO]';
const DEGREE_PAIRS = [
  `(${SIGNED})${SEPARATOR}(${SIGNED})`,
  `(${LOOSE}${LETTER})${SEPARATOR}?(${LOOSE}${LETTER})`,
  `(${LETTER} ?${LOOSE})${SEPARATOR}?(${LETTER} ?${LOOSE})`,
].map(pair => new RegExp(`^${pair}$`));

const METRES = '(\\d{1,3}(?:[., ]\\d{3}){1,2}|\\d+)(?:[.,](\\d+))?';
const GRID_PAIR = `(?:E ?)?${METRES}(?: ?M)?(?: ?E)?${SEPARATOR}(?:N ?)?${METRES}(?: ?M)?(?: ?N)?`;
// The letter is a latitude band: southern Spain lies in band S, which is still north.
const UTM = new RegExp(`^(\\d{1,2})(?: ?[C-X])?${SEPARATOR}${GRID_PAIR}$`);
const UTM_WITHOUT_ZONE = new RegExp(
  `^(?=\\d{3}\\.?\\d{3}\\D.*\\d\\.?\\d{3}\\.?\\d{3})${GRID_PAIR}$`,
);

const LOOKS_NUMERIC = /^(?=.*\d)(?=.*[.,;°])[-+\d.,;/:°'" NSEWOT]+$/;

function readAngle(text: string): number {
  const parts = (text.match(new RegExp(DECIMAL, 'g')) ?? []).map(part =>
    Number(part.replace(',', '.')),
  );
  const [degrees = NaN, minutes = 0, seconds = 0] = parts;
  if (minutes >= 60 || seconds >= 60 || !parts.slice(0, -1).every(Number.isInteger)) {
    return NaN;
  }
  return (/[-SWO]/.test(text) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

function readDegrees(first: string, second: string): LatLon | CoordinateFault {
  const [north, east] = /[EWO]/.test(first) ? [second, first] : [first, second];
  const point = { latitude: readAngle(north), longitude: readAngle(east) };
  if (/[EWO]/.test(north) || /[NS]/.test(east) || Number.isNaN(point.latitude + point.longitude)) {
    return 'unreadableCoordinates';
  }
  return withinSpain(point);
}

const readMetres = (whole = '', fraction = '0') =>
  Number(`${whole.replace(/\D/g, '')}.${fraction}`);

const withinSpain = (point: LatLon) => (isInSpain(point) ? point : 'outsideSpain');

/** Reads upper-case text with plain punctuation. Null when it is not meant as coordinates. */
export function readCoordinates(input: string): LatLon | CoordinateFault | null {
  const text = input
    .replace(LABELS, ' ')
    .replace(/ +/g, ' ')
    .replace(/^[ ,;/]+|[ ,;.]+$/g, '');

  for (const pattern of DEGREE_PAIRS) {
    const [, first, second] = pattern.exec(text) ?? [];
    if (first && second) {
      return readDegrees(first, second);
    }
  }
  const grid = UTM.exec(text);
  if (grid) {
    const utm = {
      zone: Number(grid[1]),
      easting: readMetres(grid[2], grid[3]),
      northing: readMetres(grid[4], grid[5]),
    };
    return isSpanishUtm(utm) ? withinSpain(fromUtm(utm)) : 'outsideSpain';
  }
  if (UTM_WITHOUT_ZONE.test(text)) {
    return 'missingZone';
  }
  return LOOKS_NUMERIC.test(text) ? 'unreadableCoordinates' : null;
}
