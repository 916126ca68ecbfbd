import { createStore } from 'zustand/vanilla';
import type { Fix } from '../../lib/fix';
import type { Observable, Presence } from '../../ports/device';
import type { Locator } from '../../ports/location';
import { countHolders } from '../holders';

const FIX_LIFETIME_MS = 15_000;

export interface PositionState {
  /** Denied, or switched off. */
  isOff: boolean;
  fix: Fix | null;
  /** The fix no longer says where the user is. */
  isOld: boolean;
}

/** The one position watch. It runs only while something holds it and the app is in front. */
export function createPositioning(locator: Locator, presence: Observable<Presence>) {
  const store = createStore<PositionState>(() => ({ isOff: false, fix: null, isOld: false }));
  let wasAsked = false;
  let isNeeded = false;
  let stopWatching: (() => void) | undefined;
  let expiry: ReturnType<typeof setTimeout> | undefined;

  function receive(fix: Fix) {
    const previous = store.getState().fix;
    if (previous?.time === fix.time) {
      return;
    }
    // A watch may begin with a remembered fix. A stream of "old" ones is only a wrong clock.
    const isOld =
      Date.now() - fix.time > FIX_LIFETIME_MS && !(previous && fix.time > previous.time);
    store.setState({ fix, isOld, isOff: false });
    clearTimeout(expiry);
    expiry = setTimeout(() => store.setState({ isOld: true }), FIX_LIFETIME_MS);
  }

  function stop() {
    stopWatching?.();
    stopWatching = undefined;
    clearTimeout(expiry);
    store.setState({ fix: null, isOld: false });
  }

  function adjust() {
    if (isNeeded && wasAsked && presence.getState() === 'foreground') {
      stopWatching ??= locator.watch(receive, () => store.setState({ isOff: true, fix: null }));
    } else {
      stop();
    }
  }
  presence.subscribe(adjust);

  return {
    store,

    hold: countHolders(needed => {
      isNeeded = needed;
      adjust();
    }),

    /** Only ever called from a button, since it may show the system's prompt. */
    async requestAccess(): Promise<boolean> {
      const granted = await locator.requestAccess();
      if (store.getState().isOff) {
        stop();
      }
      // Even after a refusal the watch is tried, to notice a change made in the system's settings.
      wasAsked = true;
      store.setState({ isOff: !granted });
      adjust();
      return granted;
    },
  };
}

export type Positioning = ReturnType<typeof createPositioning>;
