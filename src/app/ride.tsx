export { RideScreen as default } from '../screens/ride/RideScreen';
