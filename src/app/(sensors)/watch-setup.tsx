export { WatchSetupScreen as default } from '../../screens/watchSetup/WatchSetupScreen';
