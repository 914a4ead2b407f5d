export { EditGoalScreen as default } from '../../screens/editProfile/EditGoalScreen';
