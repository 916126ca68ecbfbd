import { useEffect, useState } from 'react';
import { cameraFitting, cameraOn, type Frame, isUncovered, PARCEL_ZOOM } from '../../lib/camera';
import { boundsAt, centreOf } from '../../lib/geo';
import type { Question } from '../../services/parcels/lookup';
import { useLatest } from '../useLatest';
import type { ParcelLookup } from '../useParcelLookup';
import type { MapCamera } from './useMapCamera';

export const POINT_ZOOM = 17;
/** With less map than this in sight, the user is reading the sheet. */
const LEAST_MAP_DP = 130;

/** Keeps the parcel clear of its sheet as that changes height. Returns the way to centre on it. */
export function useParcelInView(map: MapCamera, { state, point }: ParcelLookup, frame: Frame) {
  const [centring, setCentring] = useState<{ question?: Question }>({});
  const tapped = state?.question.spot?.point;
  const bounds = state?.parcel?.shape?.bounds;

  const reveal = useLatest(() => {
    if (!point || !map.camera || frame.height - frame.bottom < LEAST_MAP_DP) {
      return;
    }
    const isCentring = centring.question === state?.question;
    const whole = bounds && cameraFitting(bounds, frame);
    // All of a long road would lose the place that was tapped.
    if (whole && (!tapped || (isCentring && whole.zoom > PARCEL_ZOOM))) {
      map.goTo(whole);
    } else if (isCentring) {
      map.goTo(cameraOn(point, Math.max(POINT_ZOOM, map.camera.zoom), frame));
    } else {
      // A tap never changes the zoom: a parcel that fits is shown whole, any other where tapped.
      const { zoom } = map.camera;
      const shown = bounds && whole && whole.zoom >= zoom ? bounds : boundsAt(point);
      const foot = { ...point, latitude: shown[1] };
      if (!isUncovered(foot, map.camera, { ...frame, top: 0 })) {
        map.goTo(cameraOn(centreOf(shown), zoom, frame));
      }
    }
  });
  useEffect(reveal, [reveal, point, centring, frame.bottom]);

  return () => setCentring({ question: state?.question });
}
