import type { Fix } from '../lib/fix';

export interface Locator {
  /** May show the system's prompt. False when denied or switched off. */
  requestAccess(): Promise<boolean>;
  /** One watch at a time. Returns the way to stop it. */
  watch(onFix: (fix: Fix) => void, onSwitchedOff: () => void): () => void;
  openSettings(): Promise<void>;
}

export interface Compass {
  /** Degrees clockwise from north. Stays silent on a phone that has no compass. */
  watch(onHeading: (degrees: number) => void): () => void;
}
