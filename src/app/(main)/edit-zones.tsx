export { EditZonesScreen as default } from '../../screens/editProfile/EditZonesScreen';
