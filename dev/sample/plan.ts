import { type Position, toLatLon, toPosition } from '../../src/lib/geo';
import { fromUtm } from '../../src/lib/utm';

/** Valdevereda is invented. No real municipality has this code in the cadastre. */
export const SAMPLE = { code: '28079', name: 'VALDEVEREDA', updated: '2026-08-21' };

/** The plan is in metres east and north of the sample's middle. */
export const onEarth = ([x, y]: Position): Position =>
  toPosition(fromUtm({ zone: 30, easting: 440_000 + x, northing: 4_470_000 + y }));

export const SAMPLE_VIEW = { ...toLatLon(onEarth([0, 0])), zoom: 16 };
export const VILLAGE: Position = [-170, 330];

function winding([x0, y0]: Position, [x1, y1]: Position, sway: number, phase: number): Position[] {
  const length = Math.hypot(x1 - x0, y1 - y0);
  const steps = Math.ceil(length / 18);
  return Array.from({ length: steps + 1 }, (_, step) => {
    const share = step / steps;
    const metres = share * length;
    const bend = Math.sin(metres / 170 + phase) + 0.3 * Math.sin(metres / 61 + 2 * phase);
    const aside = (sway * bend * Math.min(1, 4 * Math.sin(Math.PI * share))) / length;
    return [x0 + (x1 - x0) * share - (y1 - y0) * aside, y0 + (y1 - y0) * share + (x1 - x0) * aside];
  });
}

const way = (
  parcel: number,
  use: string,
  place: string,
  widthM: number,
  ...course: Parameters<typeof winding>
) => ({
  parcel,
  use,
  place,
  widthM,
  line: winding(...course),
});

// Earlier ones cut later ones where they cross.
// prettier-ignore
export const WAYS = [
  way(9101, 'FF', 'FERROCARRIL', 16, [-1700, -1000], [1700, -330], 14, 1),
  way(9102, 'VT', 'CARRETERA DE LA SIERRA', 11, [-1700, 380], [1700, 640], 35, 4),
  way(9012, 'VT', 'CAMINO DEL MOLINO', 6, VILLAGE, [520, -1500], 45, 0.4),
  way(9075, 'VT', 'CAÑADA DE LAS MERINAS', 24, [-1700, 80], [1700, -330], 60, 2),
  way(9001, 'VT', 'EL CAMINO', 5, VILLAGE, [1700, 90], 40, 3),
  way(9002, 'VT', 'CAMINO DE LAS VIÑAS', 4, VILLAGE, [-760, -1500], 50, 5),
  way(9003, 'VT', 'VEREDA DEL MONTE', 4, VILLAGE, [-620, 1500], 55, 1),
  way(9004, 'VT', 'CAMINO DE LA ERMITA', 3.5, VILLAGE, [900, 1500], 45, 2),
  way(9005, 'VT', 'CAMINO DE LA RAYA', 3.5, [1150, -1500], [800, 1500], 60, 6),
  way(9006, 'VT', 'SENDA DEL CERRO', 3, [-1200, -1500], [-900, 1500], 65, 3),
  way(9301, 'HG', 'ARROYO DE LOS FRESNOS', 8, [620, 1500], [-330, -1500], 95, 2.6),
  // Numbered as a road but recorded as water, as many real streams are.
  way(9020, 'HG', 'ARROYO SECO', 4, [1700, -1150], [-200, -780], 70, 1),
];

// prettier-ignore
export const COMMONS = [
  { parcel: 9000, use: 'HC', place: 'LA LAGUNA', centre: [230, 70] as Position, radiusM: 48 },
  { parcel: 9250, use: 'E-', place: 'LAS ERAS', centre: [-215, 60] as Position, radiusM: 42 },
];

const millTrack = WAYS.find(({ parcel }) => parcel === 9012)?.line ?? [];

/** Down the mill track, then off across the fields. */
export const SAMPLE_WALK = [...millTrack.slice(11, 38), [330, -330] as Position].map(onEarth);
