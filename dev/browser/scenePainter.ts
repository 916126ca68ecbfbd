import type { Feature } from 'geojson';
import { type GeoJSONSource, type ImageSource, type Map as LibreMap, Marker } from 'maplibre-gl';
import { type LatLon, type Position, rulerAt, toPosition } from '../../src/lib/geo';
import type { MapLine, MapScene, MapShape } from '../../src/ports/mapView';

export const TILE_PROTOCOL = 'phone';
const SHAPE_SOURCES = ['parcels', 'highlights', 'accuracy'];
const LOWEST_SHAPE_LAYER = 'parcels fill';

const shapeFeature = ({ rings, ...properties }: MapShape): Feature => ({
  type: 'Feature',
  properties,
  geometry: { type: 'Polygon', coordinates: rings },
});

const lineFeature = ({ positions, ...properties }: MapLine): Feature => ({
  type: 'Feature',
  properties,
  geometry: { type: 'LineString', coordinates: positions },
});

function accuracyCircle({
  point,
  accuracyM,
  colour,
  halo,
}: NonNullable<MapScene['user']>): Feature {
  const ring = Array.from({ length: 49 }, (_, step) =>
    rulerAt(point).destination(toPosition(point), accuracyM, step * 7.5),
  );
  return shapeFeature({
    id: 'accuracy',
    rings: [ring],
    fill: halo,
    stroke: colour,
    strokeWidth: 1,
    raised: true,
  });
}

function addVectorLayers(map: LibreMap) {
  for (const source of [...SHAPE_SOURCES, 'lines']) {
    map.addSource(source, {
      type: 'geojson',
      tolerance: 0.1,
      data: { type: 'FeatureCollection', features: [] },
    });
  }
  for (const source of SHAPE_SOURCES) {
    map.addLayer({
      id: `${source} fill`,
      type: 'fill',
      source,
      paint: { 'fill-color': ['get', 'fill'], 'fill-antialias': false },
    });
    map.addLayer({
      id: `${source} stroke`,
      type: 'line',
      source,
      layout: { 'line-join': 'round', 'line-sort-key': ['to-number', ['get', 'raised']] },
      paint: { 'line-color': ['get', 'stroke'], 'line-width': ['get', 'strokeWidth'] },
    });
  }
  map.addLayer({
    id: 'lines',
    type: 'line',
    source: 'lines',
    layout: { 'line-join': 'round', 'line-cap': 'round', 'line-sort-key': ['get', 'level'] },
    paint: { 'line-color': ['get', 'colour'], 'line-width': ['get', 'width'] },
  });
}

/** Returns the function that brings the map up to date with a scene. */
export function createScenePainter(map: LibreMap) {
  addVectorLayers(map);
  const markers: Record<string, Marker | undefined> = {};
  let tileLayers: string[] = [];
  let drawn: Partial<MapScene> = {};

  function paintTiles(tiles: MapScene['tiles']) {
    const wanted = tiles.map((source, index) => ({
      ...source,
      id: `${index} ${source.maxZoom} ${source.urlTemplate}`,
    }));
    tileLayers
      .filter(id => !wanted.some(layer => layer.id === id))
      .forEach(id => map.removeLayer(id).removeSource(id));
    tileLayers = wanted.map(layer => layer.id);
    let above = map.getLayer('overlay') ? 'overlay' : LOWEST_SHAPE_LAYER;
    for (const { id, urlTemplate, maxZoom } of wanted.toReversed()) {
      if (!map.getLayer(id)) {
        map.addSource(id, {
          type: 'raster',
          tiles: [`${TILE_PROTOCOL}://${urlTemplate}`],
          tileSize: 256,
          maxzoom: maxZoom,
        });
        map.addLayer(
          { id, type: 'raster', source: id, paint: { 'raster-fade-duration': 0 } },
          above,
        );
      }
      above = id;
    }
  }

  function paintOverlay(overlay: MapScene['overlay']) {
    const source = map.getSource<ImageSource>('overlay');
    if (!overlay) {
      return source && map.removeLayer('overlay').removeSource('overlay');
    }
    const [west, south, east, north] = overlay.bounds;
    const coordinates: [Position, Position, Position, Position] = [
      [west, north],
      [east, north],
      [east, south],
      [west, south],
    ];
    if (!source) {
      map.addSource('overlay', { type: 'image', url: overlay.uri, coordinates });
      map.addLayer(
        { id: 'overlay', type: 'raster', source: 'overlay', paint: { 'raster-fade-duration': 0 } },
        LOWEST_SHAPE_LAYER,
      );
    } else if (overlay.id !== drawn.overlay?.id) {
      source.updateImage({ url: overlay.uri, coordinates });
    }
    map.setPaintProperty('overlay', 'raster-opacity', overlay.opacity);
  }

  function place(
    name: string,
    mark: { point: LatLon; colour: string } | null,
    create: (colour: string) => Marker,
  ) {
    if (mark) {
      markers[name] ??= create(mark.colour).setLngLat(toPosition(mark.point)).addTo(map);
      markers[name].setLngLat(toPosition(mark.point));
    } else {
      markers[name]?.remove();
      markers[name] = undefined;
    }
  }

  return function paint(scene: MapScene) {
    const fill = (source: string, part: keyof MapScene, features: () => Feature[]) =>
      scene[part] !== drawn[part] &&
      map
        .getSource<GeoJSONSource>(source)
        ?.setData({ type: 'FeatureCollection', features: features() });

    paintTiles(scene.tiles);
    paintOverlay(scene.overlay);
    fill('parcels', 'parcels', () => scene.parcels.map(shapeFeature));
    fill('highlights', 'highlights', () => scene.highlights.map(shapeFeature));
    fill('lines', 'lines', () => scene.lines.map(lineFeature));
    fill('accuracy', 'user', () => (scene.user ? [accuracyCircle(scene.user)] : []));
    place('pin', scene.pin, color => new Marker({ color }));
    place('user', scene.user, colour => {
      const element = Object.assign(document.createElement('div'), { className: 'user-dot' });
      element.style.background = colour;
      return new Marker({ element });
    });
    drawn = scene;
  };
}
