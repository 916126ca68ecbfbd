import { readFileSync } from 'node:fs';
import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import { boundsOf } from '../../src/lib/geo';
import type { Outline } from '../../src/lib/outline';

const topology = JSON.parse(readFileSync('node_modules/es-atlas/es/municipalities.json', 'utf8'));

function read(layer: string) {
  const { features } = feature(topology, topology.objects[layer]) as unknown as FeatureCollection<
    Polygon | MultiPolygon,
    { name: string }
  >;
  return features.map(({ id, properties, geometry }) => {
    const outline = (
      geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates
    ) as Outline;
    return { code: String(id), name: properties.name, outline, bounds: boundsOf(outline.flat()) };
  });
}

export const ATLAS = { provinces: read('provinces'), municipalities: read('municipalities') };
