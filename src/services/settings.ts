import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { readSettings, type Settings } from '../lib/settings';
import type { SettingsStorage } from '../ports/device';

export async function openSettings(storage: SettingsStorage, languageTag: string) {
  const initial = readSettings(await storage.read(), languageTag);
  const store = createStore<Settings>(() => initial);
  const inOrder = pLimit(1);
  let written = initial;

  return {
    store,
    /** Takes effect at once, and rejects if it could not be saved. */
    change(changes: Partial<Settings>): Promise<void> {
      store.setState(changes);
      return inOrder(async () => {
        const latest = store.getState();
        if (latest !== written) {
          await storage.write(JSON.stringify(latest));
          written = latest;
        }
      });
    },
  };
}
