export { OnboardingNavigator as default } from '../../screens/setup/OnboardingNavigator';

export const unstable_settings = { anchor: 'welcome' };
