export { RideDetailScreen as default } from '../../../../screens/rideDetail/RideDetailScreen';
