import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { Suspense, use, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { NativeDatePicker } from '../src/adapters/NativeDatePicker';
import { AppLauncher } from '../src/AppLauncher';
import { routes } from '../src/routes';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createDevEnvironment } from './devEnvironment';
import { DevLayout } from './panel/DevLayout';

const DatePicker = Platform.OS === 'web' ? BrowserDatePicker : NativeDatePicker;
const options = globalThis.devOptions ?? {};
const environmentPromise = createDevEnvironment(options);

function DevApp(): ReactNode {
  const environment = use(environmentPromise);
  const app = (
    <AppLauncher launcher={environment.launcher} routes={routes} DatePicker={DatePicker} />
  );
  return options.automation ? app : <DevLayout environment={environment}>{app}</DevLayout>;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
