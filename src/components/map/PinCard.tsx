import { useTranslation } from 'react-i18next';
import { useCopy } from '../../hooks/useDevice';
import { writeCoordinates } from '../../lib/coordinateText';
import { isInSpain, type LatLon } from '../../lib/geo';
import { layout } from '../../styles/theme';
import { Button } from '../common/Button';
import { CopyIcon, LandPlotIcon, MapPinIcon } from '../common/icons';
import { MapCard } from './MapCard';

export function PinCard({
  point,
  onLookUp,
  onRemove,
}: {
  point: LatLon;
  onLookUp(): void;
  onRemove(): void;
}) {
  const { t } = useTranslation();
  const copy = useCopy();
  return (
    <MapCard
      icon={MapPinIcon}
      title={writeCoordinates(point, 'latlon')}
      hint={isInSpain(point) ? writeCoordinates(point, 'utm') : undefined}
      closeLabel={t('map.pinRemove')}
      onClose={onRemove}
    >
      <Button
        icon={LandPlotIcon}
        label={t('map.pinLookUp')}
        onPress={onLookUp}
        style={layout.grow}
      />
      <Button
        kind="secondary"
        icon={CopyIcon}
        label={t('map.pinCopy')}
        onPress={() => copy.coordinates(point)}
        style={layout.grow}
      />
    </MapCard>
  );
}
