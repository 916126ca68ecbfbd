import { createCanvas, loadImage } from '@napi-rs/canvas';

/** A part of the map that no control covers. */
const CLEAR_MAP = { x: 20, y: 240, width: 280, height: 150 };

export async function mapPixels(page) {
  const pen = createCanvas(CLEAR_MAP.width, CLEAR_MAP.height).getContext('2d');
  pen.drawImage(await loadImage(await page.screenshot({ clip: CLEAR_MAP })), 0, 0);
  const { data } = pen.getImageData(0, 0, CLEAR_MAP.width, CLEAR_MAP.height);
  return Array.from({ length: data.length / 4 }, (_, pixel) =>
    data.subarray(pixel * 4, pixel * 4 + 3),
  );
}

export const shareThatDiffers = (before, after) =>
  after.filter((pixel, index) =>
    pixel.some((channel, each) => Math.abs(channel - before[index][each]) > 8),
  ).length / after.length;
