import type { StoreApi } from 'zustand/vanilla';

/** Only the service that created a store changes it. */
export type ReadonlyStore<State> = Pick<StoreApi<State>, 'getState' | 'subscribe'>;
