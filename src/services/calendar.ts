import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../domain/emitter';
import { getLocalDate, type LocalDate } from '../domain/localDate';
import type { Ports } from '../ports/Ports';
import type { ReadonlyStore } from './store';

export interface Calendar {
  /** Today's date for screens. It updates only in the foreground. */
  store: ReadonlyStore<LocalDate>;
  getToday(): LocalDate;
}

export function createCalendar({
  appLifecycle,
  clock,
}: Pick<Ports, 'appLifecycle' | 'clock'>): Calendar {
  const store = createStore<LocalDate>(getToday);
  let unsubscribeFromTicks: Unsubscribe | null = null;

  function getToday(): LocalDate {
    return getLocalDate(clock.getEpochMs(), clock.getUtcOffsetMin());
  }

  function updateToday(): void {
    store.setState(getToday());
  }

  function handleForegroundChange(isInForeground: boolean): void {
    unsubscribeFromTicks?.();
    unsubscribeFromTicks = isInForeground ? clock.subscribeToTicks(updateToday) : null;
    updateToday();
  }

  appLifecycle.subscribeToForeground(handleForegroundChange);
  handleForegroundChange(appLifecycle.isInForeground());
  return { store, getToday };
}
