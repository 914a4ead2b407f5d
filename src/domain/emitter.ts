export type Unsubscribe = () => void;

export interface Emitter<Event> {
  subscribe(listener: (event: Event) => void): Unsubscribe;
  /** Calls the current listeners synchronously, in subscription order. */
  emit(event: Event): void;
  getListenerCount(): number;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  let listeners: ((event: Event) => void)[] = [];
  return {
    subscribe(listener) {
      listeners = [...listeners, listener];
      return () => {
        listeners = listeners.filter((other) => other !== listener);
      };
    },
    emit(event) {
      for (const listener of listeners) {
        // An earlier listener may have unsubscribed this one.
        if (listeners.includes(listener)) listener(event);
      }
    },
    getListenerCount: () => listeners.length,
  };
}
