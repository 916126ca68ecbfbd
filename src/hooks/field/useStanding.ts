import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useApp } from '../../context/AppContext';
import { qualityOf } from '../../lib/fix';
import { isInSpain } from '../../lib/geo';
import type { PositionState } from '../../services/field/positioning';
import type { Standing } from '../../services/field/surveyor';
import { useIsOnline } from '../useDevice';

export type FieldStatus =
  | Standing
  | {
      kind: 'off' | 'waiting' | 'old' | 'weak' | 'approximate' | 'loading' | 'outsideSpain';
      lead?: undefined;
    };

/** What the field banner says. A class is shown only for a fresh, good fix. */
export function useStanding({ fix, isOld, isOff }: PositionState): FieldStatus {
  const { survey, held, cells } = useApp();
  const revision = useStore(held.revision);
  const cellsFailed = useStore(cells.failed);
  const isOnline = useIsOnline();
  const [standing, setStanding] = useState<Standing | null>(null);

  const quality = fix && qualityOf(fix);
  const usable = quality === 'good' && !isOld ? fix : null;
  useEffect(() => {
    let isCurrent = true;
    if (usable) {
      survey(usable).then(found => isCurrent && setStanding(found));
    } else {
      setStanding(null);
    }
    return () => {
      isCurrent = false;
    };
  }, [survey, usable, revision]);

  if (isOff || isOld) {
    return { kind: isOff ? 'off' : 'old' };
  }
  if (quality && quality !== 'good') {
    return { kind: quality };
  }
  if (!usable || !standing) {
    return { kind: 'waiting' };
  }
  if (!isInSpain(usable)) {
    return { kind: 'outsideSpain' };
  }
  return standing.kind === 'notDownloaded' && isOnline && !cellsFailed
    ? { kind: 'loading' }
    : standing;
}
