import { useEffect } from 'react';
import { useApp } from '../../context/AppContext';
import { type Camera, cameraFitting, type Size } from '../../lib/camera';
import type { Bounds } from '../../lib/geo';
import { useMapCamera } from './useMapCamera';

const MAINLAND_AND_BALEARICS: Bounds = [-9.3, 35.9, 4.3, 43.8];

/** Where the map was left, or all of Spain the first time. */
export function useLastView() {
  const { settings } = useApp();
  return (size: Size): Camera => {
    const { lastView } = settings.store.getState();
    return lastView
      ? { ...lastView, heading: 0 }
      : cameraFitting(MAINLAND_AND_BALEARICS, { ...size, top: 0, bottom: 0 });
  };
}

export function useHomeCamera() {
  const { settings } = useApp();
  const map = useMapCamera(useLastView());
  useEffect(() => {
    if (map.camera) {
      const { latitude, longitude, zoom } = map.camera;
      // The user did not ask to save this, so a failure is not worth a message at every pan.
      settings.change({ lastView: { latitude, longitude, zoom } }).catch(() => {});
    }
  }, [settings, map.camera]);
  return map;
}
