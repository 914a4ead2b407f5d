export { RiderStepScreen as default } from '../../../screens/setup/RiderStepScreen';
