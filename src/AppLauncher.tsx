import { useFonts } from 'expo-font';
import { useSyncExternalStore, type ReactNode } from 'react';
import { App, type AppProps } from './App';
import { DatabaseErrorScreen } from './screens/launch/DatabaseErrorScreen';
import { SplashScreen } from './screens/launch/SplashScreen';
import type { Launcher } from './services/launcher';
import { FONT_SOURCES } from './theme/fontSources';

interface AppLauncherProps extends Omit<AppProps, 'services'> {
  launcher: Launcher;
}

/** Renders `App` once the fonts have loaded and the database has opened. */
export function AppLauncher({ launcher, ...appProps }: AppLauncherProps): ReactNode {
  const launch = useSyncExternalStore(launcher.store.subscribe, launcher.store.getState);
  // After a font error, text falls back to the system font.
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);

  if (launch.status === 'loading' || !(areFontsLoaded || fontError)) return <SplashScreen />;
  if (launch.status === 'ready') return <App services={launch.services} {...appProps} />;
  return <DatabaseErrorScreen onRetry={launcher.retryLaunch} />;
}
