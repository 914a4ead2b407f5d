export { UnexpectedErrorScreen as ErrorBoundary } from '../screens/launch/UnexpectedErrorScreen';
export { RootNavigator as default } from '../screens/navigation/RootNavigator';
