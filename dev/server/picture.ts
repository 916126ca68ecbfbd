import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { mercator } from '../../src/lib/camera';
import { type Bounds, type LatLon, type Position, toPosition } from '../../src/lib/geo';
import type { Outline } from '../../src/lib/outline';

GlobalFonts.registerFromPath('src/assets/fonts/Comfortaa-Bold.ttf', 'Scenery');

export interface Ink {
  fill?: string;
  stroke?: string;
  width?: number;
}

/** A canvas over a box given in Web Mercator metres. */
export function createPicture(box: Bounds, width: number, height: number) {
  const [left, low, right, high] = box;
  const canvas = createCanvas(width, height);
  const pen = canvas.getContext('2d');
  const pixelsPerMetre = width / (right - left);
  pen.lineJoin = 'round';

  function toPixel(position: Position): Position {
    const [x, y] = mercator.forward(position);
    return [(x - left) * pixelsPerMetre, ((high - y) * height) / (high - low)];
  }

  return {
    pen,
    pixelsPerMetre,
    toPixel,
    toMetres: (x: number, y: number): Position => [
      left + x / pixelsPerMetre,
      high - y / pixelsPerMetre,
    ],
    bounds: mercator.convert(box, 'WGS84'),

    /** Leaves the outline as the pen's path. */
    draw(outline: Outline, ink: Ink, project = toPixel) {
      pen.beginPath();
      for (const ring of outline.flat()) {
        ring.forEach((position, index) =>
          pen[index === 0 ? 'moveTo' : 'lineTo'](...project(position)),
        );
      }
      if (ink.fill) {
        pen.fillStyle = ink.fill;
        pen.fill('evenodd');
      }
      if (ink.stroke) {
        pen.strokeStyle = ink.stroke;
        pen.lineWidth = ink.width ?? 1;
        pen.stroke();
      }
    },

    write(text: string, at: LatLon, size: number, colour: string, halo?: string) {
      const [x, y] = toPixel(toPosition(at));
      Object.assign(pen, {
        font: `${size}px Scenery`,
        textAlign: 'center',
        fillStyle: colour,
        lineWidth: 3,
      });
      if (halo) {
        pen.strokeStyle = halo;
        pen.strokeText(text, x, y);
      }
      pen.fillText(text, x, y);
    },

    respond: async (format: 'png' | 'jpeg') =>
      new Response(
        new Uint8Array(await (format === 'png' ? canvas.encode('png') : canvas.encode('jpeg', 85))),
      ),
  };
}

export type Picture = ReturnType<typeof createPicture>;
