export { SensorsScreen as default } from '../../screens/sensors/SensorsScreen';
