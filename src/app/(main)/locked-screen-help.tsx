export { LockedScreenHelpScreen as default } from '../../screens/settings/LockedScreenHelpScreen';
