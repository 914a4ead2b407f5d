export { ZonesStepScreen as default } from '../../../screens/setup/ZonesStepScreen';
