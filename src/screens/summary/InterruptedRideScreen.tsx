import Bike from 'lucide-react-native/icons/bike';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { StateMessage } from '../../components/StateMessage';
import { Text } from '../../components/Text';
import type { Ride } from '../../domain/ride';
import { useActiveRide } from '../../hooks/useActiveRide';
import { useServices } from '../../hooks/useServices';
import { GoalResultCard } from './GoalResultCard';
import { RideStatsCard } from './RideStatsCard';
import { SaveOrDiscardActions } from './SaveOrDiscardActions';
import { useGoalProgress, useRideTimeSpan } from './useRideSummary';

export function InterruptedRideScreen(): ReactNode {
  const activeRide = useActiveRide();
  return activeRide.phase === 'interrupted' ? <InterruptedRide {...activeRide} /> : null;
}

function InterruptedRide({ ride, canContinue }: { ride: Ride; canContinue: boolean }): ReactNode {
  const { rideRecorder } = useServices();
  const timeSpan = useRideTimeSpan(ride);
  const goalProgress = useGoalProgress(ride);
  return (
    <Screen
      kind="root"
      footer={
        <>
          {canContinue && (
            <Button
              label="Continue ride"
              icon={Play}
              variant="tonal"
              onPress={rideRecorder.continueRide}
            />
          )}
          <SaveOrDiscardActions noteText={ride.note ?? ''} />
        </>
      }
    >
      <StateMessage
        icon={Bike}
        title="Your ride is still here"
        message="The app closed before this ride was saved."
      />
      <Text variant="bodyBold" color="textSecondary">
        {timeSpan}
      </Text>
      <GoalResultCard ride={ride} goalProgress={goalProgress} />
      <RideStatsCard ride={ride} />
    </Screen>
  );
}
