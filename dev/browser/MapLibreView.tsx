import {
  addProtocol,
  Map as LibreMap,
  type MapMouseEvent,
  type MapTouchEvent,
  setWorkerUrl,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import { useEffect, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { type Camera, MAX_ZOOM, MIN_ZOOM } from '../../src/lib/camera';
import { wrapHeading } from '../../src/lib/heading';
import type { MapViewProps } from '../../src/ports/mapView';
import { createScenePainter, TILE_PROTOCOL } from './scenePainter';

/** MapLibre's world is 512 px wide at zoom 0, and the app's is 256. */
const ZOOM_OFFSET = 1;
const LONG_PRESS_MS = 500;
const LONGEST_SETTLING_MS = 4000;
const FILL = { position: 'absolute', inset: 0, zIndex: 0 } as const;

const toLibre = ({ latitude, longitude, zoom, heading }: Partial<Camera>) => ({
  ...(latitude !== undefined &&
    longitude !== undefined && { center: { lat: latitude, lng: longitude } }),
  ...(zoom !== undefined && { zoom: zoom - ZOOM_OFFSET }),
  ...(heading !== undefined && { bearing: heading }),
});

function listenForPresses(map: LibreMap, props: () => MapViewProps) {
  const pointOf = ({ lngLat }: MapMouseEvent | MapTouchEvent) => ({
    latitude: lngLat.lat,
    longitude: lngLat.lng,
  });
  let timer: number | undefined;
  let wasLong = false;
  for (const name of ['mousedown', 'touchstart'] as const) {
    map.on(name, event => {
      wasLong = false;
      clearTimeout(timer);
      timer = window.setTimeout(() => {
        wasLong = true;
        props().onLongPress?.(pointOf(event));
      }, LONG_PRESS_MS);
    });
  }
  for (const name of ['mouseup', 'touchend', 'dragstart', 'zoomstart'] as const) {
    map.on(name, () => clearTimeout(timer));
  }
  map.on('click', event => wasLong || props().onPress?.(pointOf(event)));
  map.on('contextmenu', event => props().onLongPress?.(pointOf(event)));
  map.on('dragstart', () => props().onPan?.());
}

function mountMap(container: HTMLElement, props: () => MapViewProps) {
  const map = new LibreMap({
    container,
    style: { version: 8, sources: {}, layers: [], transition: { duration: 0 } },
    ...toLibre(props().initialCamera),
    minZoom: MIN_ZOOM - ZOOM_OFFSET,
    maxZoom: MAX_ZOOM - ZOOM_OFFSET,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  listenForPresses(map, props);

  function camera(): Camera {
    const { lat, lng } = map.getCenter();
    return {
      latitude: lat,
      longitude: lng,
      zoom: map.getZoom() + ZOOM_OFFSET,
      heading: wrapHeading(map.getBearing()),
    };
  }

  let paint: ReturnType<typeof createScenePainter> | undefined;
  map.once('style.load', () => {
    paint = createScenePainter(map);
    paint(props().scene);
    props().onSettled(camera());
  });
  map.on('moveend', () => props().onSettled(camera()));
  // As on the phone, a tile that fails is simply not drawn.
  map.on('error', event => 'tile' in event || console.warn(event.error));

  return {
    camera,
    scene: () => props().scene,
    isShowing: () => container.checkVisibility(),
    moveTo: (target: Partial<Camera>, duration: number) =>
      duration > 0 ? map.easeTo({ ...toLibre(target), duration }) : map.jumpTo(toLibre(target)),
    settled: () =>
      new Promise<void>(resolve => {
        map.once('idle', () => resolve());
        map.triggerRepaint();
        setTimeout(resolve, LONGEST_SETTLING_MS);
      }),
    refresh() {
      map.getCanvas().ariaLabel = props().label;
      paint?.(props().scene);
    },
    remove: () => map.remove(),
  };
}

export type MapOnScreen = ReturnType<typeof mountMap>;

export function createMapLibreView(
  loadTile: (url: string, signal: AbortSignal) => Promise<Response>,
) {
  setWorkerUrl(workerUrl);
  addProtocol(TILE_PROTOCOL, async ({ url }, { signal }) => {
    const response = await loadTile(url.replace(`${TILE_PROTOCOL}://`, ''), signal);
    if (!response.ok) {
      throw new Error(`HTTP ${response.status}`);
    }
    return { data: await response.arrayBuffer() };
  });
  const mounted = new Set<MapOnScreen>();

  function MapView(props: MapViewProps) {
    const container = useRef<HTMLDivElement>(null);
    const map = useRef<MapOnScreen>(null);
    const latest = useRef(props);
    latest.current = props;

    useLayoutEffect(() => {
      const created = mountMap(container.current as HTMLElement, () => latest.current);
      map.current = created;
      mounted.add(created);
      return () => {
        mounted.delete(created);
        created.remove();
      };
    }, []);
    useEffect(() => map.current?.refresh());
    useImperativeHandle(
      props.ref,
      () => ({ moveTo: (camera, durationMs) => map.current?.moveTo(camera, durationMs) }),
      [],
    );

    return <div ref={container} style={FILL} />;
  }

  return { MapView, onScreen: () => [...mounted].findLast(map => map.isShowing()) };
}
