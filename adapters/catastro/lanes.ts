import pLimit from 'p-limit';
import { stopIfCancelled, wait } from '../../src/lib/cancellation';

const GAP_MS = 1000;

/**
 * The cadastre bans busy addresses for days. Each lane carries one request at a time, all lanes
 * together start one a second, and a request cancelled while it waits is never sent.
 */
export function createLanes() {
  const turnstile = pLimit(1);
  let lastStart = -Infinity;

  const takeTurn = (signal: AbortSignal) =>
    turnstile(async () => {
      stopIfCancelled(signal);
      const remaining = Math.min(GAP_MS, lastStart + GAP_MS - Date.now());
      if (remaining > 0) {
        await wait(remaining, signal);
      }
      lastStart = Date.now();
    });

  function createLane() {
    const oneAtATime = pLimit(1);
    return <T>(signal: AbortSignal, request: () => Promise<T>) =>
      oneAtATime(async () => {
        await takeTurn(signal);
        return request();
      });
  }

  return { overlay: createLane(), outlines: createLane() };
}
