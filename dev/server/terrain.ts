import { createCanvas } from '@napi-rs/canvas';
import { contours } from 'd3-contour';
import { createNoise2D } from 'simplex-noise';
import type { Position } from '../../src/lib/geo';
import type { Outline } from '../../src/lib/outline';
import { seededRandom } from '../sample/random';
import type { Picture } from './picture';

const noise = createNoise2D(seededRandom(7));
const STEP = 4;
/** Samples reach two steps past each edge of a tile, so that neighbours join up. */
const SIDE = 256 / STEP + 4;
const toPixel = (sample: number) => (sample - 2) * STEP;

const sampleTile = (picture: Picture, field: (x: number, y: number) => number) =>
  Array.from({ length: SIDE * SIDE }, (_, index) =>
    field(
      ...picture.toMetres(toPixel((index % SIDE) + 0.5), toPixel(Math.floor(index / SIDE) + 0.5)),
    ),
  );

const octaves = (wavelengthsM: number[], fading: number) => (x: number, y: number) =>
  wavelengthsM.reduce(
    (sum, metres, octave) => sum + noise(x / metres, y / metres) * fading ** octave,
    0,
  );

export function drawContours(picture: Picture) {
  const heights = sampleTile(picture, octaves([4200, 1500, 500], 0.3));
  const levels = Array.from({ length: 49 }, (_, level) => (level - 24) / 17);
  contours()
    .size([SIDE, SIDE])
    .thresholds(levels)(heights)
    .forEach(({ coordinates }, level) =>
      picture.draw(
        coordinates as Outline,
        { stroke: '#C49A66', width: level % 5 === 0 ? 1.4 : 0.6 },
        ([x, y]): Position => [toPixel(x), toPixel(y)],
      ),
    );
}

/** Light and dark patches at the scales in view, which make flat colour pass for a photograph. */
export function mottle(picture: Picture) {
  const canvas = createCanvas(SIDE, SIDE);
  const pen = canvas.getContext('2d');
  const image = pen.createImageData(SIDE, SIDE);
  const wavelengths = [256, 64, 32, 8].map(pixels => pixels / picture.pixelsPerMetre);
  sampleTile(picture, octaves(wavelengths, 0.85)).forEach((value, index) =>
    image.data.set(value > 0 ? [235, 222, 180, value * 24] : [24, 44, 22, -value * 34], index * 4),
  );
  pen.putImageData(image, 0, 0);
  picture.pen.drawImage(canvas, toPixel(0), toPixel(0), SIDE * STEP, SIDE * STEP);
}

const TREE_SPACING_M = 15;

export function drawTrees({ pen, pixelsPerMetre, toMetres }: Picture) {
  const [left, top] = toMetres(0, 0);
  const reach = 256 / pixelsPerMetre + TREE_SPACING_M;
  const from = (metres: number) => (Math.floor(metres / TREE_SPACING_M) - 1) * TREE_SPACING_M;
  for (let x = from(left); x < left + reach; x += TREE_SPACING_M) {
    for (let y = from(top - reach); y < top + TREE_SPACING_M; y += TREE_SPACING_M) {
      if (noise(x / 600, y / 600) + noise(x, y) * 0.7 > 0.62) {
        const [across, down] = [
          (x - left + 6 * noise(y, x)) * pixelsPerMetre,
          (top - y + 6 * noise(-x, y)) * pixelsPerMetre,
        ];
        const radius = (4.6 + 1.8 * noise(x, -y)) * pixelsPerMetre;
        for (const [colour, shift, size] of [
          ['#1C281899', 0.4, 1],
          ['#3C4F2C', 0, 1],
          ['#52673A', -0.2, 0.6],
        ] as const) {
          pen.fillStyle = colour;
          pen.beginPath();
          pen.arc(across + shift * radius, down - shift * radius, radius * size, 0, 2 * Math.PI);
          pen.fill();
        }
      }
    }
  }
}
