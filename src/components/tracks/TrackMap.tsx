import { useMemo } from 'react';
import { View } from 'react-native';
import { useTrackLines } from '../../hooks/field/useTrackLines';
import { useBaseTiles } from '../../hooks/map/useBaseTiles';
import { useLastView } from '../../hooks/map/useHomeCamera';
import { useMapCamera } from '../../hooks/map/useMapCamera';
import { cameraFitting } from '../../lib/camera';
import { boundsOf, toLatLon, toPosition } from '../../lib/geo';
import type { TrackPoint } from '../../lib/track';
import { splitIntoStretches } from '../../lib/trackShape';
import { MAP_INK } from '../../styles/mapColours';
import { layout } from '../../styles/theme';
import { MapCanvas } from '../map/MapCanvas';
import { MapChrome } from '../map/MapChrome';

/** The land is left uncoloured here, so that the track's own colours can be read. */
export function TrackMap({ name, points }: { name: string; points: TrackPoint[] }) {
  const stretches = useMemo(() => splitIntoStretches(points), [points]);
  const drawn =
    stretches.length > 0
      ? stretches.map(stretch => stretch.line)
      : [points.slice(-1).map(toPosition)];
  const end = drawn.at(-1)?.at(-1);
  const lastView = useLastView();
  const map = useMapCamera(size =>
    end ? cameraFitting(boundsOf(drawn), { ...size, top: 24, bottom: 16 }) : lastView(size),
  );
  const { tiles, baseLayers } = useBaseTiles(map.viewport);
  const lines = useTrackLines(stretches, map.viewport);
  return (
    <View style={layout.fill}>
      <MapCanvas
        map={map}
        label={name}
        scene={{ tiles, lines, pin: end ? { point: toLatLon(end), colour: MAP_INK.pin } : null }}
      />
      <MapChrome top={0} bottom={0} baseLayers={baseLayers} showsParcels={false} />
    </View>
  );
}
