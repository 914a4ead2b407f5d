export { RidePermissionsScreen as default } from '../screens/ridePermissions/RidePermissionsScreen';
