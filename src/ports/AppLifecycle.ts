import type { Unsubscribe } from '../domain/emitter';

export interface AppLifecycle {
  isInForeground(): boolean;
  subscribeToForeground(listener: (isInForeground: boolean) => void): Unsubscribe;
}
