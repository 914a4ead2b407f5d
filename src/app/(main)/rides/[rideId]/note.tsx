export { RideNoteScreen as default } from '../../../../screens/rideDetail/RideNoteScreen';
