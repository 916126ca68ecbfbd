import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useApp } from '../../context/AppContext';
import { type Fix, qualityOf } from '../../lib/fix';
import { useLatest } from '../useLatest';
import { usePosition } from './usePosition';

/** The map's "locate me". The dot stays live until the user leaves the map. */
export function useLocateMe(centreOn: (fix: Fix) => void) {
  const { positioning } = useApp();
  const [phase, setPhase] = useState<'idle' | 'denied' | 'finding' | 'showing'>('idle');
  const position = usePosition(phase === 'finding' || phase === 'showing');
  const fix = position.isOld ? null : position.fix;
  const dismiss = useCallback(() => setPhase('idle'), []);
  useFocusEffect(useCallback(() => dismiss, [dismiss]));

  const arrive = useLatest(centreOn);
  useEffect(() => {
    if (phase === 'finding' && fix) {
      arrive(fix);
      setPhase('showing');
    }
  }, [phase, fix, arrive]);

  async function withAccess(proceed: () => void) {
    if (await positioning.requestAccess()) {
      proceed();
    } else {
      setPhase('denied');
    }
  }

  const isOff = phase === 'denied' || position.isOff;
  return {
    fix,
    isOff,
    isFinding: phase === 'finding' && !isOff,
    quality: fix && qualityOf(fix),
    withAccess,
    locate: () => withAccess(() => setPhase('finding')),
    dismiss,
  };
}

export type LocateMe = ReturnType<typeof useLocateMe>;
