import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../context/AppContext';
import { metresPerDp } from '../lib/camera';
import type { LatLon } from '../lib/geo';
import { pointInside } from '../lib/outline';
import { verdictOn } from '../lib/verdict';

const FINGER_DP = 16;
const FURTHEST_REACH_M = 30;

export function useParcelLookup() {
  const [lookup] = useState(useApp().newLookup);
  useEffect(() => lookup.close, [lookup]);
  const state = useStore(lookup.store);

  const tapped = state?.question.spot?.point;
  const parcel = state?.parcel;
  const outline = parcel?.shape?.outline;

  return {
    state,
    verdict: parcel ? verdictOn(parcel.reference, parcel.landUse?.code) : null,
    /** The tap, or for a parcel found by reference a point inside it. */
    point: useMemo(() => tapped ?? (outline && pointInside(outline)), [tapped, outline]),
    ask: lookup.ask,
    close: lookup.close,
    askAt: (point: LatLon, zoom: number) =>
      lookup.ask({
        spot: { point, reachM: Math.min(FURTHEST_REACH_M, FINGER_DP * metresPerDp(point, zoom)) },
      }),
  };
}

export type ParcelLookup = ReturnType<typeof useParcelLookup>;
