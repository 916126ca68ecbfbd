import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useId } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../../context/AppContext';
import type { Viewport } from '../../lib/camera';
import { createPacer } from '../../lib/pacer';

/** Runs `compute` for `viewport`, and again whenever the stored outlines change. */
function useViewQuery<T>(
  name: string,
  viewport: Viewport | null,
  compute: (viewport: Viewport, signal: AbortSignal) => Promise<T>,
  isEnabled = true,
) {
  return useQuery({
    queryKey: [name, viewport, useStore(useApp().held.revision)],
    queryFn: viewport ? ({ signal }) => compute(viewport, signal) : skipToken,
    enabled: useIsFocused() && viewport !== null && isEnabled,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** The held outlines in a view. With `mayFetch`, the cells that are missing are asked for. */
export function useOutlines(viewport: Viewport | null, mayFetch: boolean) {
  const { coverage, cells, shapesFor } = useApp();
  const drawn = useViewQuery('shapes', viewport, shapesFor);
  const missing = useViewQuery(
    'missingCells',
    viewport,
    ({ bounds }, signal) => coverage.missingCells(bounds, createPacer(signal)),
    // Runs after the shapes query, so that their time slices do not add up in one frame.
    !drawn.isFetching,
  );
  const cellsFailed = useStore(cells.failed);

  const asker = useId();
  const isWanting = useIsFocused() && mayFetch && viewport !== null;
  useEffect(() => (isWanting ? () => cells.want(asker, []) : undefined), [cells, asker, isWanting]);
  useEffect(() => {
    if (isWanting && missing.data && !missing.isPlaceholderData) {
      cells.want(asker, missing.data);
    }
  }, [cells, asker, isWanting, missing.data, missing.isPlaceholderData]);

  const isIncomplete = viewport !== null && missing.data?.length !== 0;
  return {
    ...(viewport ? drawn.data : undefined),
    isIncomplete,
    hasFailed: drawn.isError || missing.isError || (isWanting && isIncomplete && cellsFailed),
    retry() {
      cells.retry();
      [drawn, missing].forEach(query => query.isError && query.refetch());
    },
  };
}
