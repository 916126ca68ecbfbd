import type { Fix } from '../../lib/fix';
import type { Position } from '../../lib/geo';
import type { Outline } from '../../lib/outline';
import { isPublic, type ParcelClass } from '../../lib/parcelClass';
import type { MapLine, MapScene, MapShape } from '../../ports/mapView';
import type { ParcelShape } from '../../services/parcels/viewShapes';
import { BOUNDARY_COLOURS, CLASS_COLOURS, MAP_INK, withAlpha } from '../../styles/mapColours';

interface ParcelPaint {
  colouring: boolean;
  isCoveredByImagery: boolean;
  boundaryOpacity: number;
}

/** A 3 m track is 2 dp wide at zoom 16; it is the stroke that makes it visible. */
const PUBLIC_STROKE_DP = 2.5;
const PRIVATE_FILL_OPACITY = 0.14;

export function paintParcels(
  shapes: ParcelShape[],
  { colouring, isCoveredByImagery, boundaryOpacity }: ParcelPaint,
): MapShape[] {
  // Remote tiles can fail to load, and white lines are invisible on the map background.
  const boundaryColour = isCoveredByImagery
    ? BOUNDARY_COLOURS.onImagery
    : BOUNDARY_COLOURS.onLightBackground;

  function createStyle(parcelClass: ParcelClass) {
    const colour = CLASS_COLOURS[parcelClass].map;
    return colouring && isPublic(parcelClass)
      ? {
          fill: withAlpha(colour, 0.6),
          stroke: colour,
          strokeWidth: PUBLIC_STROKE_DP,
          raised: true,
        }
      : {
          fill: withAlpha(colour, colouring ? PRIVATE_FILL_OPACITY : 0),
          stroke: withAlpha(boundaryColour, boundaryOpacity),
          strokeWidth: 1,
          raised: false,
        };
  }

  const stylesByClass: Partial<Record<ParcelClass, ReturnType<typeof createStyle>>> = {};
  return shapes.map(({ id, rings, parcelClass }) => ({
    id,
    rings,
    ...(stylesByClass[parcelClass] ??= createStyle(parcelClass)),
  }));
}

/** A line on a white casing, which reads on any base map. It takes two levels. */
export const casedLine = (
  id: string,
  positions: Position[],
  colour: string,
  width: number,
  level = 0,
): MapLine[] => [
  { id: `${id} casing`, positions, colour: MAP_INK.casing, width: width + 2.5, level },
  { id, positions, colour, width, level: level + 1 },
];

export function paintHighlight(outline: Outline, parcelClass: ParcelClass) {
  const { map, deep } = CLASS_COLOURS[parcelClass];
  const highlights = outline.map(
    (rings): MapShape => ({
      id: `chosen ${rings[0]?.[0]?.join()} ${rings.map(ring => ring.length).join()}`,
      rings,
      fill: withAlpha(map, isPublic(parcelClass) ? 0.7 : 0.32),
      stroke: deep,
      strokeWidth: 2,
      raised: true,
    }),
  );
  return {
    highlights,
    lines: highlights.flatMap(({ id, rings: [outer = []] }) => casedLine(id, outer, deep, 3.5)),
  };
}

export const paintUser = (fix: Fix | null): MapScene['user'] =>
  fix && {
    point: { latitude: fix.latitude, longitude: fix.longitude },
    accuracyM: fix.accuracyM,
    colour: MAP_INK.user,
    halo: withAlpha(MAP_INK.user, 0.16),
  };
