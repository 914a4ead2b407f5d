export { StackNavigator as default } from '../../screens/navigation/StackNavigator';

export const unstable_settings = { anchor: '(tabs)' };
