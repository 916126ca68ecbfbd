import { wait } from './cancellation';

const STRETCH_MS = 16;

/** Lets long work share the one JavaScript thread with touches and drawing. */
export function createPacer(signal: AbortSignal) {
  let restedAt = Date.now();
  return {
    isDue: () => signal.aborted || Math.abs(Date.now() - restedAt) >= STRETCH_MS,
    async rest() {
      await wait(0, signal);
      restedAt = Date.now();
    },
  };
}

export type Pacer = ReturnType<typeof createPacer>;
