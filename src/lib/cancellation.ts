import { Failure, type FailureKind } from './failure';

export function stopIfCancelled(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Failure('cancelled');
  }
}

interface Deadline {
  ms: number;
  failure: FailureKind;
  signal: AbortSignal;
}

/**
 * Settles on cancellation or after `ms`, even if the work itself never does.
 * The work gets a signal that fires on any failure, and a way to restart the clock.
 */
export async function withDeadline<T>(
  { ms, failure, signal }: Deadline,
  work: (stopped: AbortSignal, restartClock: () => void) => Promise<T>,
): Promise<T> {
  stopIfCancelled(signal);
  const stopper = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let giveUp: ((kind: FailureKind) => void) | undefined;
  const cancel = () => giveUp?.('cancelled');
  const restartClock = () => {
    clearTimeout(timer);
    timer = giveUp && setTimeout(() => giveUp?.(failure), ms);
  };
  signal.addEventListener('abort', cancel);
  try {
    return await new Promise<T>((resolve, reject) => {
      giveUp = kind => reject(new Failure(kind));
      restartClock();
      work(stopper.signal, restartClock).then(resolve, reject);
    });
  } catch (error) {
    stopper.abort();
    throw error;
  } finally {
    giveUp = undefined;
    clearTimeout(timer);
    signal.removeEventListener('abort', cancel);
  }
}

export async function wait(ms: number, signal: AbortSignal): Promise<void> {
  stopIfCancelled(signal);
  await new Promise<void>(resolve => {
    const wake = () => {
      clearTimeout(timer);
      signal.removeEventListener('abort', wake);
      resolve();
    };
    const timer = setTimeout(wake, ms);
    signal.addEventListener('abort', wake);
  });
  stopIfCancelled(signal);
}
