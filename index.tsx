import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createPorts } from './src/adapters/createPorts';
import { NativeDatePicker } from './src/adapters/NativeDatePicker';
import { openAppDatabase } from './src/adapters/sqlite/openAppDatabase';
import { AppLauncher } from './src/AppLauncher';
import { routes } from './src/routes';
import { createLauncher } from './src/services/launcher';

// `createPorts` defines the background location task, which must happen at module scope.
const launcher = createLauncher(createPorts(), openAppDatabase);

registerRootComponent(() => (
  <AppLauncher launcher={launcher} routes={routes} DatePicker={NativeDatePicker} />
));
