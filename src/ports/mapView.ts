import type { ComponentType, Ref } from 'react';
import type { Camera } from '../lib/camera';
import type { Bounds, LatLon, Position } from '../lib/geo';
import type { Polygon } from '../lib/outline';
import type { TileSource } from './tiles';

export interface MapShape {
  /** Changes whenever the rings do. */
  id: string;
  rings: Polygon;
  fill: string;
  stroke: string;
  strokeWidth: number;
  /** Drawn over the shapes that are not. */
  raised: boolean;
}

export interface MapLine {
  id: string;
  /** Two or more. */
  positions: Position[];
  colour: string;
  width: number;
  /** From 0; higher is nearer the top. */
  level: number;
}

export interface MapOverlay {
  id: string;
  uri: string;
  bounds: Bounds;
  /** From 0 to 1. */
  opacity: number;
}

/** What to draw, from the bottom up. A part that keeps its identity is not drawn again. */
export interface MapScene {
  tiles: TileSource[];
  overlay: MapOverlay | null;
  parcels: MapShape[];
  highlights: MapShape[];
  lines: MapLine[];
  pin: { point: LatLon; colour: string } | null;
  user: { point: LatLon; accuracyM: number; colour: string; halo: string } | null;
}

export interface MapHandle {
  moveTo(camera: Partial<Camera>, durationMs: number): void;
}

export interface MapViewProps {
  ref: Ref<MapHandle>;
  initialCamera: Camera;
  scene: MapScene;
  label: string;
  onSettled(camera: Camera): void;
  /** The user, not the app, is dragging the map. */
  onPan?(): void;
  onPress?(point: LatLon): void;
  onLongPress?(point: LatLon): void;
}

export type MapView = ComponentType<MapViewProps>;
