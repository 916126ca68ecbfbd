import { onEarth } from '../../dev/sample/plan';
import { boundsOf, toLatLon } from '../../src/lib/geo';
import { squareMetres } from '../../src/lib/outline';

/** Metres east and north of the sample's middle. */
export const at = (x, y) => toLatLon(onEarth([x, y]));

const corners = ([left, low, right, high]) => [
  [left, low],
  [right, low],
  [right, high],
  [left, high],
];

export function parcelOf(reference, rings, record = {}) {
  const polygon = rings.map(ring => [...ring, ring[0]].map(onEarth));
  return {
    reference,
    outline: [polygon],
    bounds: boundsOf(polygon),
    areaM2: Math.round(squareMetres(polygon)),
    ...record,
  };
}

export const plot = (reference, box, record?) => parcelOf(reference, [corners(box)], record);

export const numbered = (parcel, code = '28079') => `${code}A001${String(parcel).padStart(5, '0')}`;

/** Three metres wide, running north. */
export const ROAD = plot(numbered(9001), [0, 0, 3, 400], { use: 'VT', place: 'EL CAMINO' });

// An L shape with a street at y = 300; the neighbour sits in its notch, inside its box.
export const HOME = {
  code: '28079',
  name: 'PEÑAS  DE ARRIBA',
  updated: '2026-02-21',
  parcels: [
    ROAD,
    parcelOf(numbered(45), [corners([3, 0, 400, 200]), corners([100, 80, 140, 120])], {
      use: 'E-',
    }),
    plot('000700100VK37F', [100, 80, 140, 120]),
    plot(numbered(9020), [-4, 0, 0, 100], { use: 'HG', place: 'ARROYO' }),
    plot(numbered(7), [-300, 0, -4, 100]),
    plot(numbered(8), [-300, 100, 0, 297]),
    plot(numbered(7), [-300, 303, 0, 400]),
  ],
};

export const NEIGHBOUR = {
  code: '28080',
  name: 'LA VEGA',
  updated: '2026-02-21',
  parcels: [plot(numbered(1, '28080'), [3, 200, 400, 400])],
};

/** A square of small plots, with a road between every tenth row. */
export function patchwork(side, plotM) {
  const origin = (-side * plotM) / 2;
  const parcels = [];
  for (let row = 0; row < side; row++) {
    const [low, high] = [origin + row * plotM, origin + (row + 1) * plotM];
    if (row % 10 === 0) {
      parcels.push(plot(numbered(9001 + row / 10), [origin, low, -origin, high]));
      continue;
    }
    for (let column = 0; column < side; column++) {
      parcels.push(
        plot(numbered(row * side + column), [
          origin + column * plotM,
          low,
          origin + (column + 1) * plotM,
          high,
        ]),
      );
    }
  }
  return { ...HOME, parcels };
}

export const fixAt = (point, seconds = 0, accuracyM = 5, start = Date.now()) => ({
  ...point,
  accuracyM,
  time: start + seconds * 1000,
  altitude: null,
  speedMps: null,
  course: null,
});
