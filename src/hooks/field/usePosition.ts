import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../../context/AppContext';
import type { PositionState } from '../../services/field/positioning';

const UNWATCHED: PositionState = { isOff: false, fix: null, isOld: false };

/** Holds the position watch while it is wanted and the caller's screen is in front. */
export function usePosition(isWanted = true): PositionState {
  const { positioning } = useApp();
  useFocusEffect(
    useCallback(() => (isWanted ? positioning.hold() : undefined), [positioning, isWanted]),
  );
  return useStore(positioning.store, state => (isWanted ? state : UNWATCHED));
}
