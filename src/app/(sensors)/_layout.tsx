export { StackNavigator as default } from '../../screens/navigation/StackNavigator';
