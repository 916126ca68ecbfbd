import type { Device } from '../ports/device';
import { countHolders } from './holders';

/** The phone does not count requests, so a finished download must not let field mode sleep. */
export const createWakeLock = (device: Device) => ({
  hold: countHolders(awake => device.setKeepAwake(awake)),
});

export type WakeLock = ReturnType<typeof createWakeLock>;
