import type { i18n } from 'i18next';
import { useEffect, useState } from 'react';
import { type FailureKind, kindOf } from '../lib/failure';
import type { Settings } from '../lib/settings';
import type { Ports } from '../ports';
import { type Services, startServices } from '../services';

// Android can rebuild the screen while the process lives on; the services must not start twice.
const started = new WeakMap<Ports, Promise<Services>>();

export function useStartup(ports: Ports, translator: i18n) {
  const [app, setApp] = useState<(Ports & Services) | null>(null);
  const [failure, setFailure] = useState<FailureKind | null>(null);

  useEffect(() => {
    if (failure) {
      return;
    }
    let unsubscribe = () => {};
    const speak = ({ language }: Settings) =>
      language !== translator.language && translator.changeLanguage(language);
    const starting = started.get(ports) ?? startServices(ports);
    started.set(ports, starting);
    starting.then(
      services => {
        speak(services.settings.store.getState());
        unsubscribe = services.settings.store.subscribe(speak);
        setApp({ ...ports, ...services });
      },
      error => {
        started.delete(ports);
        setFailure(kindOf(error));
      },
    );
    return () => unsubscribe();
  }, [ports, translator, failure]);

  return { app, failure, retry: () => setFailure(null) };
}
