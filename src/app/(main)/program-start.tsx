export { StartDateScreen as default } from '../../screens/program/StartDateScreen';
