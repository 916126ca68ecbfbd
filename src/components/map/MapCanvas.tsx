import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useApp } from '../../context/AppContext';
import type { MapCamera } from '../../hooks/map/useMapCamera';
import type { MapScene, MapViewProps } from '../../ports/mapView';
import { MAP_BACKGROUND_COLOUR } from '../../styles/mapColours';

const BARE_SCENE: MapScene = {
  tiles: [],
  overlay: null,
  parcels: [],
  highlights: [],
  lines: [],
  pin: null,
  user: null,
};

interface Props extends Pick<MapViewProps, 'label' | 'onPan' | 'onPress' | 'onLongPress'> {
  map: MapCamera;
  scene: Partial<MapScene>;
}

export function MapCanvas({ map, scene, ...rest }: Props) {
  const { MapView } = useApp();
  const isFocused = useIsFocused();
  return (
    <View
      testID={isFocused ? 'map' : undefined}
      collapsable={false}
      style={styles.canvas}
      onLayout={event => map.measured(event.nativeEvent.layout)}
    >
      {map.initial && (
        <MapView
          ref={map.handle}
          initialCamera={map.initial}
          scene={{ ...BARE_SCENE, ...scene }}
          onSettled={map.settled}
          {...rest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', inset: 0, backgroundColor: MAP_BACKGROUND_COLOUR },
});
