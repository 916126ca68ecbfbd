import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from '../context/AppContext';
import { useToast } from '../context/ToastContext';
import { writeCoordinates } from '../lib/coordinateText';
import type { LatLon } from '../lib/geo';
import { useLatest } from './useLatest';
import { useSetting } from './useSettings';

export function useConnection() {
  const { connection } = useApp().device;
  return useSyncExternalStore(connection.subscribe, connection.getState);
}

export const useIsOnline = () => useConnection() !== 'offline';

/** While the caller is on screen, Android's back button closes it before anything beneath. */
export function useBackToClose(close: () => void, isOpen = true) {
  const { device } = useApp();
  const latestClose = useLatest(close);
  useFocusEffect(
    useCallback(
      () => (isOpen ? device.onBack(latestClose) : undefined),
      [device, isOpen, latestClose],
    ),
  );
}

export function useCopy() {
  const { device } = useApp();
  const { t } = useTranslation();
  const toast = useToast();
  const format = useSetting('coordFormat');
  return {
    reference(reference: string) {
      device.copy(reference);
      toast(t('parcel.referenceCopied'));
    },
    coordinates(point: LatLon) {
      device.copy(writeCoordinates(point, format));
      toast(t('parcel.coordinatesCopied'));
    },
  };
}

export function useOpenLink() {
  const { device } = useApp();
  const { t } = useTranslation();
  const toast = useToast();
  return (url: string) => device.openLink(url).catch(() => toast(t('common.noBrowser')));
}
