import { useTranslation } from 'react-i18next';
import type { LandHint, LandLayers } from '../../hooks/map/useLandLayers';
import { type Icon, MapPinOffIcon, TriangleAlertIcon, ZoomInIcon } from '../common/icons';
import { StatusPill } from './StatusPill';

const ICONS: Record<LandHint, Icon | null> = {
  zoomForParcels: ZoomInIcon,
  zoomForColours: ZoomInIcon,
  zoomForPrivate: ZoomInIcon,
  zoomForPrivateAndRest: ZoomInIcon,
  zoomForTheRest: ZoomInIcon,
  loadingColours: null,
  coloursFailed: TriangleAlertIcon,
  overlayFailed: TriangleAlertIcon,
  notDownloaded: MapPinOffIcon,
};

export function LandHints({ land }: { land: LandLayers }) {
  const { t } = useTranslation();
  return land.hints.map(hint => {
    const hasFailed = hint === 'coloursFailed' || hint === 'overlayFailed';
    return (
      <StatusPill
        key={hint}
        icon={ICONS[hint]}
        text={t(`map.hints.${hint}`)}
        isWarning={hasFailed}
        action={hasFailed ? { label: t('common.retry'), onPress: land.retry } : undefined}
      />
    );
  });
}
