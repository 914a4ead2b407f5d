import type { AppState } from 'react-native';
import type { AppLifecycle } from '../ports/AppLifecycle';

type AppStateClient = Pick<typeof AppState, 'addEventListener' | 'currentState'>;

/** 'inactive' counts as foreground: iOS reports it under system prompts and Control Center. */
export function createAppLifecycle(appState: AppStateClient): AppLifecycle {
  function isInForeground(state = appState.currentState): boolean {
    return state !== 'background';
  }

  return {
    isInForeground: () => isInForeground(),

    subscribeToForeground(listener) {
      let wasInForeground = isInForeground();
      const subscription = appState.addEventListener('change', (state) => {
        if (isInForeground(state) === wasInForeground) return;
        wasInForeground = isInForeground(state);
        listener(wasInForeground);
      });
      return () => subscription.remove();
    },
  };
}
