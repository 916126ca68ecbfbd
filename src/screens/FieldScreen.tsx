import { useFocusEffect } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/common/Button';
import { IconButton } from '../components/common/IconButton';
import { NavigationIcon, XIcon } from '../components/common/icons';
import { CompassRose } from '../components/field/CompassRose';
import { FieldBanner } from '../components/field/FieldBanner';
import { FieldCard } from '../components/field/FieldCard';
import { LandHints } from '../components/map/LandHints';
import { MapCanvas } from '../components/map/MapCanvas';
import { MapChrome } from '../components/map/MapChrome';
import { overMap } from '../components/map/overMap';
import { ParcelSheet } from '../components/parcel/ParcelSheet';
import { useApp } from '../context/AppContext';
import { useFollowing } from '../hooks/field/useFollowing';
import { usePosition } from '../hooks/field/usePosition';
import { useStanding } from '../hooks/field/useStanding';
import { useSteadyViewport } from '../hooks/field/useSteadyViewport';
import { useTrailLines } from '../hooks/field/useTrackLines';
import { paintUser } from '../hooks/map/paint';
import { useHighlight } from '../hooks/map/useHighlight';
import { useLastView } from '../hooks/map/useHomeCamera';
import { useLandLayers } from '../hooks/map/useLandLayers';
import { useMapCamera } from '../hooks/map/useMapCamera';
import { POINT_ZOOM, useParcelInView } from '../hooks/map/useParcelInView';
import { useParcelLookup } from '../hooks/useParcelLookup';
import { reachOf } from '../lib/fix';
import { layout } from '../styles/theme';
import type { StackProps } from './routes';

const HEADROOM_DP = 48;

export function FieldScreen({ navigation }: StackProps<'Field'>) {
  const { t } = useTranslation();
  const { wakeLock, locator } = useApp();
  const { top, bottom } = useSafeAreaInsets();
  useFocusEffect(wakeLock.hold);

  const position = usePosition();
  const fix = position.isOld ? null : position.fix;
  const status = useStanding(position);
  const map = useMapCamera(useLastView());
  const lookup = useParcelLookup();
  const following = useFollowing(map, !lookup.state);
  const viewport = useSteadyViewport(map);
  const land = useLandLayers(viewport, null);
  const highlight = useHighlight(lookup, viewport);
  const trail = useTrailLines(viewport);
  const lines = useMemo(() => [...highlight.lines, ...trail], [highlight, trail]);

  const [sheetHeight, setSheetHeight] = useState(0);
  const covered = lookup.state ? sheetHeight : bottom;
  const centreOnParcel = useParcelInView(map, lookup, { ...map.size, top, bottom: covered });

  return (
    <View style={layout.fill}>
      <MapCanvas
        map={map}
        label={t('map.label')}
        scene={{ ...land.layers, ...highlight, lines, user: paintUser(fix) }}
        onPan={following.suspend}
        onPress={point => lookup.askAt(point, map.camera?.zoom ?? POINT_ZOOM)}
      />
      <MapChrome
        top={top}
        bottom={covered}
        baseLayers={land.baseLayers}
        showsParcels={land.showsParcels}
      >
        {!lookup.state && (
          <>
            <FieldBanner
              status={status}
              onOpen={reference =>
                fix && lookup.ask({ reference, spot: { point: fix, reachM: reachOf(fix) } })
              }
            />
            <View style={overMap.upper}>
              <IconButton
                floating
                icon={XIcon}
                label={t('field.leave')}
                onPress={navigation.goBack}
              />
              <View style={overMap.messages}>
                {fix && status.kind !== 'notDownloaded' && <LandHints land={land} />}
              </View>
              <CompassRose heading={following.heading} />
            </View>
            <View style={overMap.centred}>
              {status.kind === 'off' || status.kind === 'approximate' ? (
                <Button
                  label={t('location.openSettings')}
                  onPress={locator.openSettings}
                  style={overMap.raised}
                />
              ) : (
                !following.isFollowing && (
                  <Button
                    icon={NavigationIcon}
                    label={t('field.follow')}
                    onPress={following.resume}
                    style={overMap.raised}
                  />
                )
              )}
            </View>
            <FieldCard fix={fix} onSaved={() => navigation.popTo('Home', { screen: 'Tracks' })} />
          </>
        )}
      </MapChrome>
      {lookup.state && (
        <ParcelSheet
          lookup={lookup}
          state={lookup.state}
          tallest={map.size.height - top - HEADROOM_DP}
          bottomInset={bottom}
          onCover={setSheetHeight}
          onCentre={centreOnParcel}
          onDownload={municipalityCode => navigation.navigate('AddArea', { municipalityCode })}
        />
      )}
    </View>
  );
}
