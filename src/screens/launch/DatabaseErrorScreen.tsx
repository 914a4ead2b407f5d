import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';

/** Rendered outside the router, which provides the safe area everywhere else. */
export function DatabaseErrorScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <SafeAreaProvider>
      <Screen kind="root" footer={<Button label="Retry" onPress={onRetry} />}>
        <StateMessage
          icon={HardDrive}
          tone="warning"
          title="We can’t open your rides"
          message="Nothing has been deleted. Check that your phone has some free storage, then retry."
        />
      </Screen>
    </SafeAreaProvider>
  );
}
