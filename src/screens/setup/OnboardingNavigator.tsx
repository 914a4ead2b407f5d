import type { ReactNode } from 'react';
import { StackNavigator } from '../navigation/StackNavigator';
import { SetupDraftProvider } from './SetupDraft';

export function OnboardingNavigator(): ReactNode {
  return (
    <SetupDraftProvider>
      <StackNavigator />
    </SetupDraftProvider>
  );
}
