import { useIsFocused } from 'expo-router';
import noop from 'lodash/noop';
import { useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../domain/emitter';
import type { ReadonlyStore } from '../services/store';

function skipSubscription(): Unsubscribe {
  return noop;
}

/**
 * Subscribes only while the screen is focused, so that a covered screen does not render; it reads
 * the store again on focus. `select` must return a stable reference for unchanged state.
 */
export function useScreenStore<State>(store: ReadonlyStore<State>): State;
export function useScreenStore<State, Value>(
  store: ReadonlyStore<State>,
  select: (state: State) => Value,
): Value;
export function useScreenStore<State>(
  store: ReadonlyStore<State>,
  select = (state: State): unknown => state,
): unknown {
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? store.subscribe : skipSubscription, () =>
    select(store.getState()),
  );
}
