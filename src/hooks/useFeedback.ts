import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useToast } from '../context/ToastContext';

/** Tells the user when a write that has no form of its own fails. */
export function useSaveGuard() {
  const toast = useToast();
  const { i18n } = useTranslation();
  return useCallback(
    (saving: Promise<unknown>) =>
      saving.then(
        () => {},
        () => toast(i18n.t('common.notSaved')),
      ),
    [toast, i18n],
  );
}

/** Has a screen reader say the message whenever it changes. */
export function useAnnouncement(message: string | null | undefined) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
