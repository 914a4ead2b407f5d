import { createStore } from 'zustand/vanilla';
import { prepareDatabase, type Database } from '../database/database';
import type { Ports } from '../ports/Ports';
import { createServices, type Services } from './createServices';
import type { ReadonlyStore } from './store';

type LaunchState = { status: 'loading' | 'failed' } | { status: 'ready'; services: Services };

export interface Launcher {
  store: ReadonlyStore<LaunchState>;
  retryLaunch(): void;
}

/**
 * Opens the database and creates the services once per process, outside React: Android remounts the
 * root component while a ride is running.
 */
export function createLauncher(ports: Ports, openDatabase: () => Promise<Database>): Launcher {
  const store = createStore<LaunchState>(() => ({ status: 'loading' }));

  async function launchServices(): Promise<void> {
    try {
      const database = await openDatabase();
      await prepareDatabase(database);
      store.setState({ status: 'ready', services: createServices({ ...ports, database }) });
    } catch (error) {
      ports.logger.logError('Failed to open or migrate the database', error);
      store.setState({ status: 'failed' });
    }
  }

  void launchServices();

  return {
    store,
    retryLaunch() {
      if (store.getState().status !== 'failed') return;
      store.setState({ status: 'loading' });
      void launchServices();
    },
  };
}
