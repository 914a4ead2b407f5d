export { CuesScreen as default } from '../../screens/settings/CuesScreen';
