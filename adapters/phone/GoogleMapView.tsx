import { useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMap, { PROVIDER_GOOGLE } from 'react-native-maps';
import { type Camera, MAX_ZOOM, MIN_ZOOM } from '../../src/lib/camera';
import type { MapViewProps } from '../../src/ports/mapView';
import { GoogleMapScene } from './GoogleMapScene';

// The native side reads every key that is present, so absent values must be left out.
const toNative = ({ latitude, longitude, zoom, heading }: Partial<Camera>) => ({
  ...(latitude !== undefined && longitude !== undefined && { center: { latitude, longitude } }),
  ...(zoom !== undefined && { zoom }),
  ...(heading !== undefined && { heading }),
});

export function GoogleMapView({
  ref,
  initialCamera,
  scene,
  label,
  onSettled,
  onPan,
  onPress,
  onLongPress,
}: MapViewProps) {
  const map = useRef<NativeMap>(null);
  const earlyMove = useRef<Partial<Camera> | null>(null);
  const [timesReady, setTimesReady] = useState(0);

  useImperativeHandle(ref, () => ({
    moveTo(camera, durationMs) {
      if (timesReady === 0) {
        earlyMove.current = { ...earlyMove.current, ...camera };
      } else if (durationMs > 0) {
        map.current?.animateCamera(toNative(camera), { duration: durationMs });
      } else {
        map.current?.setCamera(toNative(camera));
      }
    },
  }));

  // Region events carry no zoom. The call fails once the map is off screen, with nothing to report.
  const reportCamera = () =>
    map.current?.getCamera().then(
      ({ center, zoom = initialCamera.zoom, heading }) => onSettled({ ...center, zoom, heading }),
      () => {},
    );

  function handleReady() {
    setTimesReady(times => times + 1);
    if (earlyMove.current) {
      map.current?.setCamera(toNative(earlyMove.current));
      earlyMove.current = null;
    }
    reportCamera();
  }

  const { latitude, longitude, zoom, heading } = initialCamera;
  return (
    <NativeMap
      ref={map}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={label}
      provider={PROVIDER_GOOGLE}
      // iOS reports ready only once it has begun to draw a base map of its own.
      mapType={Platform.OS === 'ios' && timesReady === 0 ? 'standard' : 'none'}
      initialCamera={{ center: { latitude, longitude }, zoom, heading, pitch: 0 }}
      minZoomLevel={MIN_ZOOM}
      maxZoomLevel={MAX_ZOOM}
      // The scene's colours assume a light background where tiles are missing.
      userInterfaceStyle="light"
      rotateEnabled={false}
      pitchEnabled={false}
      showsCompass={false}
      showsIndoors={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={handleReady}
      onRegionChangeComplete={reportCamera}
      onPanDrag={onPan}
      onPress={({ nativeEvent }) =>
        nativeEvent.action !== 'marker-press' && onPress?.(nativeEvent.coordinate)
      }
      onLongPress={({ nativeEvent }) => onLongPress?.(nativeEvent.coordinate)}
    >
      {/* Back from another screen, Android restores layers as they first were, and is ready again. */}
      <GoogleMapScene key={timesReady} {...scene} />
    </NativeMap>
  );
}
