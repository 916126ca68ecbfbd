import { useTranslation } from 'react-i18next';
import { useApp } from '../../context/AppContext';
import { layout } from '../../styles/theme';
import { Button } from '../common/Button';
import { MapPinOffIcon } from '../common/icons';
import { MapCard } from './MapCard';

export function LocationOffCard({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { locator } = useApp();
  return (
    <MapCard
      icon={MapPinOffIcon}
      title={t('location.off')}
      closeLabel={t('common.close')}
      onClose={onClose}
    >
      <Button
        kind="secondary"
        label={t('location.openSettings')}
        onPress={locator.openSettings}
        style={layout.grow}
      />
    </MapCard>
  );
}
