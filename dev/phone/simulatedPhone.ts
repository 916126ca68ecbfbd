import { createStore } from 'zustand/vanilla';
import { wait } from '../../src/lib/cancellation';
import type { Fix } from '../../src/lib/fix';
import type { Connection, Presence } from '../../src/ports/device';
import type { Compass, Locator } from '../../src/ports/location';

export type Send = (
  url: string,
  init: { signal: AbortSignal; headers?: Record<string, string> },
) => Promise<Response>;

const FAIR_WEATHER = {
  offline: false,
  mobileData: false,
  deadSignal: false,
  slowCadastre: false,
  failingCadastre: false,
  locationDenied: false,
  noCompass: false,
  lowStorage: false,
  inBackground: false,
};

export type Conditions = typeof FAIR_WEATHER;

const SLOW_MS = 4000;
const NEVER_MS = 3600_000;
const MAINTENANCE_PAGE = '<html><body>Servicio en mantenimiento</body></html>';

function listenTo<T>(listeners: Set<T>, listener: T) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

/** A phone's radio, sensors and storage, under conditions that can be changed at will. */
export function createSimulatedPhone(send: Send) {
  const conditions = createStore(() => FAIR_WEATHER);
  const connection = createStore<Connection>(() => 'wifi');
  const presence = createStore<Presence>(() => 'foreground');
  const heading = createStore(() => 0);
  const watchers = new Set<{ onFix(fix: Fix): void; onSwitchedOff(): void }>();
  const backHandlers = new Set<() => void>();
  let radio = new AbortController();
  let isAwake = false;

  conditions.subscribe(now => {
    if (now.offline) {
      radio.abort();
    } else if (radio.signal.aborted) {
      radio = new AbortController();
    }
    connection.setState(now.offline ? 'offline' : now.mobileData ? 'metered' : 'wifi');
    presence.setState(now.inBackground ? 'background' : 'foreground');
    if (now.locationDenied) {
      watchers.forEach(watcher => watcher.onSwitchedOff());
    }
  });

  const fetch: Send = async (url, init) => {
    const { deadSignal, slowCadastre, failingCadastre } = conditions.getState();
    const signal = AbortSignal.any([init.signal, radio.signal]);
    const isCadastre = new URL(url).hostname.includes('catastro');
    signal.throwIfAborted();
    if (deadSignal || (isCadastre && slowCadastre)) {
      await wait(deadSignal ? NEVER_MS : SLOW_MS, signal);
    }
    return isCadastre && failingCadastre
      ? new Response(MAINTENANCE_PAGE)
      : send(url, { ...init, signal });
  };

  const locator: Locator = {
    requestAccess: async () => !conditions.getState().locationDenied,
    watch: (onFix, onSwitchedOff) => listenTo(watchers, { onFix, onSwitchedOff }),
    openSettings: async () => conditions.setState({ locationDenied: false }),
  };

  const compass: Compass = {
    watch(onHeading) {
      const report = (degrees: number) => !conditions.getState().noCompass && onHeading(degrees);
      report(heading.getState());
      return heading.subscribe(report);
    },
  };

  return {
    conditions,
    heading,
    fetch,
    locator,
    compass,
    device: {
      connection,
      presence,
      freeBytes: async () => (conditions.getState().lowStorage ? 1e6 : 20e9),
      setKeepAwake(awake: boolean) {
        isAwake = awake;
      },
      onBack: (handle: () => void) => listenTo(backHandlers, handle),
    },
    isAwake: () => isAwake,
    isWatchingPosition: () => watchers.size > 0,
    sendFix: (fix: Fix) =>
      conditions.getState().locationDenied || watchers.forEach(watcher => watcher.onFix(fix)),
    pressBack: () => [...backHandlers].at(-1)?.(),
  };
}

export type SimulatedPhone = ReturnType<typeof createSimulatedPhone>;
