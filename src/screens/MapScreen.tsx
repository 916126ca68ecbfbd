import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HomeControls } from '../components/map/HomeControls';
import { LayersSheet } from '../components/map/LayersSheet';
import { LegendSheet } from '../components/map/LegendSheet';
import { MapCanvas } from '../components/map/MapCanvas';
import { MapChrome } from '../components/map/MapChrome';
import { PinCard } from '../components/map/PinCard';
import { ParcelSheet } from '../components/parcel/ParcelSheet';
import { useLocateMe } from '../hooks/field/useLocateMe';
import { paintUser } from '../hooks/map/paint';
import { useHighlight } from '../hooks/map/useHighlight';
import { useHomeCamera } from '../hooks/map/useHomeCamera';
import { useLandLayers } from '../hooks/map/useLandLayers';
import { POINT_ZOOM, useParcelInView } from '../hooks/map/useParcelInView';
import { useLatest } from '../hooks/useLatest';
import { useParcelLookup } from '../hooks/useParcelLookup';
import { useSearch } from '../hooks/useSearch';
import { cameraFitting } from '../lib/camera';
import { type Bounds, boundsAround, type LatLon } from '../lib/geo';
import { MAP_INK } from '../styles/mapColours';
import { layout } from '../styles/theme';
import type { TabProps } from './routes';

const SEARCH_BAR_DP = 60;
/** A sheet stops short of the search bar and the map's credit. */
const HEADROOM_DP = 98;

export function MapScreen({ navigation, route }: TabProps<'Map'>) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const map = useHomeCamera();
  const land = useLandLayers(map.viewport, map.size);
  const lookup = useParcelLookup();
  const highlight = useHighlight(lookup, map.viewport);
  const [sheet, setSheet] = useState<'layers' | 'legend' | null>(null);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [pin, setPin] = useState<LatLon | null>(null);

  const covered = sheet || lookup.state ? sheetHeight : 0;
  const centreOnParcel = useParcelInView(map, lookup, {
    ...map.size,
    top: top + SEARCH_BAR_DP,
    bottom: covered,
  });

  const closeSheets = useLatest(() => {
    setSheet(null);
    lookup.close();
  });

  const search = useSearch(destination => {
    clearTheView();
    if ('reference' in destination) {
      lookup.ask({ reference: destination.reference });
    } else {
      setPin(destination.dropsPin ? destination.point : null);
      map.goTo({ ...destination.point, zoom: destination.zoom, heading: 0 });
    }
  });

  function clearTheView() {
    Keyboard.dismiss();
    search.close();
    closeSheets();
    if (locateMe.isOff) {
      locateMe.dismiss();
    }
  }

  function lookUp(point: LatLon) {
    clearTheView();
    lookup.askAt(point, map.camera?.zoom ?? POINT_ZOOM);
  }

  const show = useLatest((bounds: Bounds) => {
    clearTheView();
    map.goTo(cameraFitting(bounds, { ...map.size, top: 0, bottom: 0 }, POINT_ZOOM));
  });
  const locateMe = useLocateMe(fix => show(boundsAround(fix, fix.accuracyM)));

  const requested = route.params?.show;
  useEffect(() => {
    if (requested) {
      show(requested);
      navigation.setParams({ show: undefined });
    }
  }, [requested, show, navigation]);

  const needsRoom = search.isOpen || locateMe.isOff;
  useEffect(() => (needsRoom ? closeSheets() : undefined), [needsRoom, closeSheets]);

  const sheetProps = { tallest: map.size.height - top - HEADROOM_DP, onCover: setSheetHeight };
  return (
    <View style={layout.fill}>
      <MapCanvas
        map={map}
        label={t('map.label')}
        scene={{
          ...land.layers,
          ...highlight,
          pin: pin && { point: pin, colour: MAP_INK.pin },
          user: paintUser(locateMe.fix),
        }}
        onPress={
          search.isOpen && (search.results.length > 0 || !search.text) ? clearTheView : lookUp
        }
        onLongPress={point => {
          clearTheView();
          setPin(point);
        }}
      />
      <MapChrome
        top={top}
        bottom={covered}
        baseLayers={land.baseLayers}
        showsParcels={land.showsParcels}
      >
        <HomeControls
          room={map.size.height - top - covered}
          isUnderSheet={covered > 0}
          search={search}
          locateMe={locateMe}
          land={land}
          card={
            pin && (
              <PinCard point={pin} onLookUp={() => lookUp(pin)} onRemove={() => setPin(null)} />
            )
          }
          onOpenSheet={chosen => {
            clearTheView();
            setSheet(chosen === sheet ? null : chosen);
          }}
          onOpenField={() => {
            clearTheView();
            navigation.navigate('Field');
          }}
        />
      </MapChrome>
      {sheet === 'layers' && <LayersSheet {...sheetProps} onClose={closeSheets} />}
      {sheet === 'legend' && <LegendSheet {...sheetProps} onClose={closeSheets} />}
      {lookup.state && (
        <ParcelSheet
          {...sheetProps}
          lookup={lookup}
          state={lookup.state}
          onCentre={centreOnParcel}
          onDownload={municipalityCode => {
            closeSheets();
            navigation.navigate('AddArea', { municipalityCode });
          }}
        />
      )}
    </View>
  );
}
