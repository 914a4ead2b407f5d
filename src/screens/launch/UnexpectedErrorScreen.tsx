import type { ErrorBoundaryProps } from 'expo-router';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';

export function UnexpectedErrorScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen kind="root" footer={<Button label="Try again" onPress={() => void retry()} />}>
      <StateMessage
        icon={Wrench}
        tone="warning"
        title="Something went wrong"
        message="Your rides are safe, and a ride in progress keeps recording."
      />
    </Screen>
  );
}
