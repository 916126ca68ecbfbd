import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import atlas from 'es-atlas/es/autonomous_regions.json';
import type { Feature, MultiPolygon } from 'geojson';
import { feature } from 'topojson-client';
import { type LatLon, toPosition } from './geo';

type Topology = Parameters<typeof feature>[0];

const NAVARRE_AND_BASQUE_COUNTRY = ['15', '16'];

const regions = atlas.objects.autonomous_regions.geometries
  .filter(region => NAVARRE_AND_BASQUE_COUNTRY.includes(region.id))
  .map(
    region =>
      feature(
        atlas as unknown as Topology,
        region as Topology['objects'][string],
      ) as Feature<MultiPolygon>,
  );

/** The outlines are coarse, so they only explain a missing answer and never replace one. */
export const keepsOwnCadastre = (point: LatLon) =>
  regions.some(region => booleanPointInPolygon(toPosition(point), region));
