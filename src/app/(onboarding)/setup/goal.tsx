export { GoalStepScreen as default } from '../../../screens/setup/GoalStepScreen';
