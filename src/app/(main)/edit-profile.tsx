export { EditProfileScreen as default } from '../../screens/editProfile/EditProfileScreen';
