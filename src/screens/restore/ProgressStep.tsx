import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { Text } from '../../components/Text';

interface ProgressStepProps {
  processedRideCount: number;
  newRideCount: number;
  onStop: () => void;
}

export function ProgressStep({
  processedRideCount,
  newRideCount,
  onStop,
}: ProgressStepProps): ReactNode {
  return (
    <Screen title="Restore">
      <StateMessage
        icon={ArchiveRestore}
        title="Restoring your rides…"
        message="Keep this screen open until it’s done."
      >
        <ProgressBar progress={processedRideCount / newRideCount} />
        <Text variant="numberMedium" align="center">
          {`${processedRideCount} of ${newRideCount}`}
        </Text>
        {/* In the footer, the second tap of a double tap on Restore would press it. */}
        <Button label="Stop" variant="text" onPress={onStop} />
      </StateMessage>
    </Screen>
  );
}
