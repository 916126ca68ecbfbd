import clipping from 'polygon-clipping';
import { boundsOf, type Position } from '../../src/lib/geo';
import { type Polygon, squareMetres } from '../../src/lib/outline';
import type { Parcel } from '../../src/lib/parcel';
import { COMMONS, onEarth, SAMPLE, VILLAGE, WAYS } from './plan';
import { seededRandom } from './random';

export interface DescribedParcel extends Parcel {
  use?: string;
  place?: string;
}

const CROPS = ['C-', 'C-', 'E-', 'O-', 'V-'];
const PLACES = ['LOS LLANOS', 'LA DEHESILLA', 'PRADO REDONDO', 'LAS CAÑADILLAS', 'EL ROBLEDO'];

const blob = ([x, y]: Position, radius: number): Polygon => [
  Array.from({ length: 48 }, (_, step): Position => {
    const angle = (step / 48) * 2 * Math.PI;
    const reach = radius * (1 + 0.09 * Math.sin(3 * angle + radius) + 0.05 * Math.sin(5 * angle));
    return [x + reach * Math.cos(angle), y + 0.85 * reach * Math.sin(angle)];
  }),
];

function strip(line: Position[], width: number): Polygon {
  const side = (offset: number) =>
    line.map((point, index): Position => {
      const [[x0, y0], [x1, y1]] = [line[index - 1] ?? point, line[index + 1] ?? point];
      const scale = offset / Math.hypot(x1 - x0, y1 - y0);
      return [point[0] - (y1 - y0) * scale, point[1] + (x1 - x0) * scale];
    });
  return [[...side(width / 2), ...side(-width / 2).reverse()]];
}

/** Cuts land across its longer side, again and again, as inheritance does. */
function divide(land: Polygon, grain: number, longestM: number, random: () => number): Polygon[] {
  const turn = ([x, y]: Position, by: number): Position => [
    x * Math.cos(by) - y * Math.sin(by),
    x * Math.sin(by) + y * Math.cos(by),
  ];
  const [left, low, right, high] = boundsOf(
    land.map(ring => ring.map(point => turn(point, -grain))),
  );
  if (Math.max(right - left, (high - low) / 1.6) < longestM * (0.5 + random())) {
    return [land];
  }
  const share = 0.35 + 0.3 * random();
  const [x, y] = turn([left + (right - left) * share, low + (high - low) * share], grain);
  const [dx, dy] = turn(
    [4000, 0],
    grain + (right - left > (high - low) / 1.6 ? 0 : Math.PI / 2) + (random() - 0.5) * 0.3,
  );
  const half = strip(
    [
      [x, y],
      [x + dx, y + dy],
    ],
    8000,
  );
  return [...clipping.intersection(land, half), ...clipping.difference(land, half)].flatMap(part =>
    divide(part, grain, longestM, random),
  );
}

export function generateSampleParcels(): DescribedParcel[] {
  const random = seededRandom(1907);
  const parcels: DescribedParcel[] = [];
  const rural = (polygon: number, parcel: number) =>
    `${SAMPLE.code}A${String(polygon).padStart(3, '0')}${String(parcel).padStart(5, '0')}`;

  function add(reference: string, piece: Polygon, use?: string, place?: string) {
    const rings = piece.map(ring => ring.map(onEarth));
    parcels.push({
      reference,
      use,
      place,
      outline: [rings],
      bounds: boundsOf(rings),
      areaM2: Math.round(squareMetres(rings)),
    });
  }

  const village = blob(VILLAGE, 115);
  let open = clipping.difference(blob([0, 0], 1400), village);
  const claims = [
    ...WAYS.map(way => ({ ...way, shape: strip(way.line, way.widthM) })),
    ...COMMONS.map(common => ({ ...common, shape: blob(common.centre, common.radiusM) })),
  ];
  for (const { parcel, shape, use, place } of claims) {
    clipping.intersection(open, shape).forEach(piece => add(rural(1, parcel), piece, use, place));
    open = clipping.difference(open, shape);
  }

  open
    .flatMap(block => divide(block, random() * Math.PI, 120, random))
    .forEach((field, index) => {
      const polygon = Math.floor(index / 200);
      add(
        rural(polygon + 1, (index % 200) + 1),
        field,
        CROPS[Math.floor(random() * CROPS.length)],
        PLACES[polygon % PLACES.length],
      );
    });

  const [x, y] = VILLAGE;
  const streets = [-55, 0, 55].flatMap(offset => [
    strip(
      [
        [x - 200, y + offset - 40],
        [x + 200, y + offset + 40],
      ],
      7,
    ),
    strip(
      [
        [x + offset + 30, y - 200],
        [x + offset - 30, y + 200],
      ],
      7,
    ),
  ]);
  clipping
    .difference(blob(VILLAGE, 115 - 2 * Math.PI), ...streets)
    .flatMap(block => divide(block, 0.2, 22, random))
    .forEach((plot, index) => add(`${9803001 + index}VK3790S`, plot));

  return parcels;
}
