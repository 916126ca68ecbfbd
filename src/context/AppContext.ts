import { createContext, useContext } from 'react';
import type { Ports } from '../ports';
import type { Services } from '../services';

export const AppContext = createContext<(Ports & Services) | null>(null);

/** The ports that were handed in, and the services built on them. */
export function useApp() {
  const app = useContext(AppContext);
  if (!app) {
    throw new Error('useApp needs the services to have started');
  }
  return app;
}
