import { useCallback, useLayoutEffect, useRef } from 'react';

/** A function of fixed identity that always runs the newest version of `callback`. */
export function useLatest<Arguments extends unknown[], Result>(
  callback: (...values: Arguments) => Result,
) {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...values: Arguments) => latest.current(...values), []);
}
