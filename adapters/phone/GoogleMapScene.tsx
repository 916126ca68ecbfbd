import { memo, useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Circle, Marker, Overlay, Polygon, Polyline, UrlTile } from 'react-native-maps';
import { toLatLon } from '../../src/lib/geo';
import type { MapLine, MapOverlay, MapScene, MapShape } from '../../src/ports/mapView';

/**
 * The overlay takes no level from JavaScript: our patch fixes it at 100 on iOS, and at -1 on
 * Android, whose polygons are always at 0.
 */
const OVERLAY_LEVEL = 100;
const tileLevel = (index: number) => (Platform.OS === 'android' ? index - OVERLAY_LEVEL : index);
const SHAPE_LEVEL = OVERLAY_LEVEL + 1;
const LINE_LEVEL = SHAPE_LEVEL + 2;
const CENTRE = { x: 0.5, y: 0.5 };

const styles = StyleSheet.create({
  dot: { width: 22, height: 22, borderRadius: 11, borderWidth: 3, borderColor: 'white' },
});

const Shape = memo(({ rings, fill, stroke, strokeWidth, raised }: MapShape) => {
  const [outer, holes] = useMemo(() => {
    const [first = [], ...others] = rings.map(ring => ring.map(toLatLon));
    return [first, others];
  }, [rings]);
  return (
    <Polygon
      coordinates={outer}
      holes={holes}
      fillColor={fill}
      strokeColor={stroke}
      strokeWidth={strokeWidth}
      zIndex={SHAPE_LEVEL + Number(raised)}
    />
  );
});

const Shapes = memo(({ shapes }: { shapes: MapShape[] }) =>
  shapes.map(shape => <Shape key={shape.id} {...shape} />),
);

const Line = memo(({ positions, colour, width, level }: MapLine) => (
  <Polyline
    coordinates={positions.map(toLatLon)}
    strokeColor={colour}
    strokeWidth={width}
    lineCap="round"
    lineJoin="round"
    zIndex={LINE_LEVEL + level}
  />
));

const Picture = memo(({ uri, bounds: [west, south, east, north], opacity }: MapOverlay) => (
  <Overlay
    image={{ uri }}
    bounds={[
      [north, east],
      [south, west],
    ]}
    opacity={opacity}
  />
));

export function GoogleMapScene({
  tiles,
  overlay,
  parcels,
  highlights,
  lines,
  pin,
  user,
}: MapScene) {
  return (
    <>
      {tiles.map(({ urlTemplate, maxZoom }, index) => (
        <UrlTile
          key={`${index} ${urlTemplate}`}
          urlTemplate={urlTemplate}
          maximumNativeZ={maxZoom}
          tileSize={256}
          zIndex={tileLevel(index)}
        />
      ))}
      {overlay && <Picture key={overlay.id} {...overlay} />}
      <Shapes shapes={parcels} />
      <Shapes shapes={highlights} />
      {lines.map(line => (
        <Line key={line.id} {...line} />
      ))}
      {pin && <Marker coordinate={pin.point} pinColor={pin.colour} />}
      {user && (
        <>
          <Circle
            center={user.point}
            radius={user.accuracyM}
            fillColor={user.halo}
            strokeColor={user.colour}
            strokeWidth={1}
            zIndex={LINE_LEVEL}
          />
          <Marker coordinate={user.point} anchor={CENTRE}>
            <View collapsable={false} style={[styles.dot, { backgroundColor: user.colour }]} />
          </Marker>
        </>
      )}
    </>
  );
}
