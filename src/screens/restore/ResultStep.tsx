import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { navigateBack } from '../../components/NavigationBar';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import type { RestoreResult } from '../../domain/backup/restore';
import { getResultText } from './resultText';
import { useHasProfile } from './useHasProfile';

interface ResultStepProps {
  result: RestoreResult;
  onPick: () => void;
}

export function ResultStep({ result, onPick }: ResultStepProps): ReactNode {
  const hasProfile = useHasProfile();
  const isComplete = result.outcome === 'completed' && result.damagedRideCount === 0;
  return (
    <Screen
      title="Restore"
      footer={
        <>
          {!isComplete && <Button label="Choose a file" onPress={onPick} />}
          <Button
            label="Done"
            variant={isComplete ? 'primary' : 'text'}
            onPress={hasProfile ? () => router.dismissTo('/') : navigateBack}
          />
        </>
      }
    >
      <StateMessage
        icon={isComplete ? CircleCheck : TriangleAlert}
        tone={isComplete ? 'accent' : 'warning'}
        {...getResultText(result)}
      />
    </Screen>
  );
}
