export { RepeatScreen as default } from '../../screens/settings/RepeatScreen';
