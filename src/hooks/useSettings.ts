import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../context/AppContext';
import type { Settings } from '../lib/settings';
import { useSaveGuard } from './useFeedback';

export const useSetting = <Key extends keyof Settings>(key: Key) =>
  useStore(useApp().settings.store, settings => settings[key]);

export function useChangeSettings() {
  const { settings } = useApp();
  const guard = useSaveGuard();
  return useCallback(
    (changes: Partial<Settings>) => guard(settings.change(changes)),
    [settings, guard],
  );
}
