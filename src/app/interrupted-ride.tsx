export { InterruptedRideScreen as default } from '../screens/summary/InterruptedRideScreen';
