import { useFocusEffect } from '@react-navigation/native';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../context/AppContext';
import type { Province } from '../lib/provinces';
import { sortByName } from '../lib/text';
import type { Municipality } from '../ports/cadastre';
import { useIsOnline } from './useDevice';
import { useSaveGuard } from './useFeedback';

const FEED_LIFETIME_MS = 10 * 60_000;

export function useAreas() {
  const areas = useStore(useApp().areas.store);
  return useMemo(() => sortByName(areas), [areas]);
}

export const useAreaOf = (municipalityCode: string | null) =>
  useStore(useApp().areas.store, areas =>
    areas.find(area => area.municipalityCode === municipalityCode),
  );

export const useDownloadOf = (areaId: string) =>
  useStore(useApp().downloads.store, downloads =>
    downloads.find(download => download.areaId === areaId),
  );

/** Looks for newer editions each time the caller's screen opens online. */
export function useStaleCheck() {
  const { municipalities } = useApp();
  const isOnline = useIsOnline();
  const guard = useSaveGuard();
  useFocusEffect(
    useCallback(() => {
      const stopper = new AbortController();
      if (isOnline) {
        guard(municipalities.markStale(stopper.signal));
      }
      return () => stopper.abort();
    }, [municipalities, isOnline, guard]),
  );
}

export function useMunicipalities(province: Province | undefined) {
  const { municipalities } = useApp();
  return useQuery({
    queryKey: ['municipalities', province?.code],
    queryFn: useIsOnline()
      ? ({ signal }) => (province ? municipalities.listFor(province, signal) : [])
      : skipToken,
    staleTime: FEED_LIFETIME_MS,
  });
}

export function useRefusal(municipality: Municipality, zoom: number | null) {
  const { downloads } = useApp();
  return useQuery({
    queryKey: ['refusal', municipality.code, zoom],
    queryFn: () => downloads.findRefusal(municipality, zoom),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
