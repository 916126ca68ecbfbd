import { SphericalMercator } from '@mapbox/sphericalmercator';
import { type Bounds, type LatLon, toLatLon, toPosition } from './geo';

/** At zoom z the world is 256 × 2^z dp wide. */
export interface Camera extends LatLon {
  zoom: number;
  /** Degrees clockwise from north. */
  heading: number;
}

export interface Size {
  width: number;
  height: number;
}

/** A map, and how much of it panels cover. */
export interface Frame extends Size {
  top: number;
  bottom: number;
}

export interface Viewport {
  bounds: Bounds;
  zoom: number;
}

export const MIN_ZOOM = 4;
export const MAX_ZOOM = 19;
/** Parcels are drawn, and the overlay asked for, from here in. */
export const PARCEL_ZOOM = 15;

const EQUATOR_M = 40_075_016.686;
const FIT_MARGIN_DP = 24;

export const mercator = new SphericalMercator({ size: 256 });

const mapMetresPerDp = (zoom: number) => EQUATOR_M / (256 * 2 ** zoom);

export const degreesPerDp = (zoom: number) => 360 / (256 * 2 ** zoom);

export const metresPerDp = ({ latitude }: LatLon, zoom: number) =>
  mapMetresPerDp(zoom) * Math.cos((latitude * Math.PI) / 180);

/** What a north-up map of this size shows. */
export function viewportOf(camera: Camera, { width, height }: Size): Viewport {
  const [x, y] = mercator.forward(toPosition(camera));
  const half = mapMetresPerDp(camera.zoom) / 2;
  return {
    bounds: mercator.convert(
      [x - width * half, y - height * half, x + width * half, y + height * half],
      'WGS84',
    ),
    // Maps report 14.999999 when sent to 15.
    zoom: Math.round(camera.zoom * 1000) / 1000,
  };
}

/** Puts the point in the middle of what the panels leave uncovered. */
export function cameraOn(point: LatLon, zoom: number, frame: Frame): Camera {
  const [x, y] = mercator.forward(toPosition(point));
  const shift = ((frame.bottom - frame.top) / 2) * mapMetresPerDp(zoom);
  return { ...toLatLon(mercator.inverse([x, y - shift])), zoom, heading: 0 };
}

export function cameraFitting(bounds: Bounds, frame: Frame, closestZoom = 18): Camera {
  const [left, low, right, high] = mercator.convert(bounds, '900913');
  const room = (dp: number) => Math.max(dp - 2 * FIT_MARGIN_DP, 2 * FIT_MARGIN_DP);
  const scale = Math.max(
    (right - left) / room(frame.width),
    (high - low) / room(frame.height - frame.top - frame.bottom),
  );
  const zoom = Math.max(MIN_ZOOM, Math.min(closestZoom, Math.log2(mapMetresPerDp(0) / scale)));
  return cameraOn(toLatLon(mercator.inverse([(left + right) / 2, (low + high) / 2])), zoom, frame);
}

export function isUncovered(point: LatLon, camera: Camera, frame: Frame): boolean {
  const [x, y] = mercator.px(toPosition(point), camera.zoom);
  const [centreX, centreY] = mercator.px(toPosition(camera), camera.zoom);
  const fromTop = frame.height / 2 + y - centreY;
  return (
    Math.abs(x - centreX) <= frame.width / 2 &&
    fromTop >= frame.top &&
    fromTop <= frame.height - frame.bottom - FIT_MARGIN_DP
  );
}
