export { SoundScreen as default } from '../../screens/settings/SoundScreen';
