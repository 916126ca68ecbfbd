import { useMemo, useRef, useState } from 'react';
import { type Camera, type Size, viewportOf } from '../../lib/camera';
import type { MapHandle } from '../../ports/mapView';
import { useLatest } from '../useLatest';

const GLIDE_MS = 350;
const FURTHEST_GLIDE_ZOOMS = 3;

const isSame = (a: Camera | null, b: Camera) =>
  a?.latitude === b.latitude && a.longitude === b.longitude && a.zoom === b.zoom;

/** Where a map looks, as of the last time it settled. `startAt` runs once its size is known. */
export function useMapCamera(startAt: (size: Size) => Camera) {
  const handle = useRef<MapHandle>(null);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [initial, setInitial] = useState<Camera | null>(null);
  const [camera, setCamera] = useState<Camera | null>(null);

  return {
    handle,
    size,
    initial,
    camera,
    viewport: useMemo(() => camera && viewportOf(camera, size), [camera, size]),

    measured({ width, height }: Size) {
      // A hidden screen measures as nothing.
      if (width > 0 && height > 0 && (width !== size.width || height !== size.height)) {
        setSize({ width, height });
        setInitial(initial ?? startAt({ width, height }));
      }
    },

    // Turning alone changes nothing here, so a compass reading draws nothing again.
    settled: (now: Camera) => setCamera(before => (isSame(before, now) ? before : now)),

    goTo: useLatest((target: Camera) => {
      // Gliding across many zoom levels would fetch every tile on the way.
      const isNear = camera && Math.abs(camera.zoom - target.zoom) <= FURTHEST_GLIDE_ZOOMS;
      handle.current?.moveTo(target, isNear ? GLIDE_MS : 0);
    }),
  };
}

export type MapCamera = ReturnType<typeof useMapCamera>;
