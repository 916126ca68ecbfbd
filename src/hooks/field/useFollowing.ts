import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { createStore } from 'zustand';
import { useApp } from '../../context/AppContext';
import type { Fix } from '../../lib/fix';
import { turnTowards } from '../../lib/heading';
import type { MapCamera } from '../map/useMapCamera';

const FIELD_ZOOM = 17.5;
/** Centre and heading go in one throttled move, since each animation cancels the last. */
const TICK_MS = 250;
const WALKING_MPS = 0.8;
/** A stop at a gate does not swing the map back to north. */
const COURSE_LIFETIME_MS = 20_000;

/** Keeps the map on the user, heading up, until they pan away. */
export function useFollowing({ handle }: MapCamera, mayMove: boolean) {
  const { compass, positioning, device } = useApp();
  const presence = useSyncExternalStore(device.presence.subscribe, device.presence.getState);
  const isInFront = useIsFocused() && presence === 'foreground';
  const [isFollowing, setFollowing] = useState(true);
  // A store, not state: only the compass needle should be drawn again for a reading.
  const [heading] = useState(() => createStore<number | null>(() => null));

  useEffect(() => {
    if (!isInFront) {
      return;
    }
    let reading: number | null = null;
    let travel = { course: 0, seenAt: -Infinity };
    let shown: { fix: Fix | null; heading: number | null } | undefined;
    let hasZoomed = false;

    function tick() {
      const { fix, isOld } = positioning.store.getState();
      if (fix && !isOld && fix.course !== null && (fix.speedMps ?? 0) >= WALKING_MPS) {
        travel = { course: fix.course, seenAt: Date.now() };
      }
      const target =
        reading ?? (Date.now() - travel.seenAt < COURSE_LIFETIME_MS ? travel.course : null);
      const smoothed = target === null ? null : turnTowards(heading.getState(), target);
      heading.setState(smoothed);

      if (
        isFollowing &&
        mayMove &&
        handle.current &&
        (fix !== shown?.fix || smoothed !== shown.heading)
      ) {
        shown = { fix, heading: smoothed };
        const centre = fix && {
          latitude: fix.latitude,
          longitude: fix.longitude,
          ...(!hasZoomed && { zoom: FIELD_ZOOM }),
        };
        handle.current?.moveTo(
          { ...centre, heading: smoothed ?? 0 },
          hasZoomed ? TICK_MS * 0.8 : 0,
        );
        hasZoomed ||= fix !== null;
      }
    }

    const stopCompass = compass.watch(degrees => {
      reading = degrees;
    });
    const timer = setInterval(tick, TICK_MS);
    return () => {
      stopCompass();
      clearInterval(timer);
    };
  }, [compass, positioning, handle, heading, isFollowing, mayMove, isInFront]);

  return {
    heading,
    isFollowing,
    suspend: () => setFollowing(false),
    resume: () => setFollowing(true),
  };
}
