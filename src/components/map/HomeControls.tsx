import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { LocateMe } from '../../hooks/field/useLocateMe';
import type { LandLayers } from '../../hooks/map/useLandLayers';
import { useIsOnline } from '../../hooks/useDevice';
import type { Search } from '../../hooks/useSearch';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import {
  LayersIcon,
  LocateFixedIcon,
  NavigationIcon,
  SatelliteDishIcon,
  SearchIcon,
  SearchXIcon,
  WifiOffIcon,
} from '../common/icons';
import { SearchPanel } from '../search/SearchPanel';
import { LandHints } from './LandHints';
import { LegendChip } from './LegendChip';
import { LocationOffCard } from './LocationOffCard';
import { overMap } from './overMap';
import { StatusPill } from './StatusPill';

interface Props {
  /** The height of map that no sheet covers. */
  room: number;
  isUnderSheet: boolean;
  search: Search;
  locateMe: LocateMe;
  land: LandLayers;
  /** Shown above the lower buttons. */
  card: ReactNode;
  onOpenSheet(sheet: 'layers' | 'legend'): void;
  onOpenField(): void;
}

// As a sheet rises, controls leave from the bottom up.
const ROOM_FOR_ALL = 270;
const ROOM_FOR_HINTS = 215;
const ROOM_FOR_BANNER = 150;

export function HomeControls({
  room,
  isUnderSheet,
  search,
  locateMe,
  land,
  card,
  onOpenSheet,
  onOpenField,
}: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [showsSearch, setShowsSearch] = useState(true);
  const { quality } = locateMe;
  const hasRoom = (needed: number) => room >= needed && !search.isOpen;
  const lowerCard = locateMe.isOff ? <LocationOffCard onClose={locateMe.dismiss} /> : card;

  const field = {
    testID: 'field-open',
    icon: NavigationIcon,
    label: t('field.title'),
    onPress: () => locateMe.withAccess(onOpenField),
  };

  function toggleSearch() {
    search.close();
    setShowsSearch(!showsSearch);
  }

  return (
    <>
      <View style={overMap.upper}>
        <View style={overMap.messages}>
          {showsSearch && <SearchPanel search={search} />}
          {hasRoom(ROOM_FOR_BANNER) && !isOnline && (
            <StatusPill icon={WifiOffIcon} text={t('map.offline')} isWarning />
          )}
          {hasRoom(ROOM_FOR_HINTS) && <LandHints land={land} />}
          {hasRoom(ROOM_FOR_ALL) && quality && quality !== 'good' && (
            <StatusPill
              icon={SatelliteDishIcon}
              text={t(`field.status.${quality}.title`)}
              isWarning
            />
          )}
        </View>
        <View style={overMap.buttons}>
          <IconButton
            floating
            icon={showsSearch ? SearchXIcon : SearchIcon}
            label={t(showsSearch ? 'map.hideSearch' : 'map.showSearch')}
            onPress={toggleSearch}
          />
          {room >= ROOM_FOR_BANNER && (
            <IconButton
              floating
              icon={LayersIcon}
              label={t('layers.title')}
              onPress={() => onOpenSheet('layers')}
            />
          )}
          {room >= ROOM_FOR_HINTS && (
            <IconButton
              floating
              icon={LocateFixedIcon}
              label={t('map.locate')}
              busy={locateMe.isFinding}
              onPress={locateMe.locate}
            />
          )}
          {room >= ROOM_FOR_ALL && isUnderSheet && <IconButton floating {...field} />}
        </View>
      </View>
      {!isUnderSheet && search.results.length <= 1 && (
        <>
          {lowerCard}
          <View style={overMap.lower}>
            <LegendChip onPress={() => onOpenSheet('legend')} />
            <Button {...field} style={overMap.raised} />
          </View>
        </>
      )}
    </>
  );
}
