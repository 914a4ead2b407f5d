import { useRef, useState, type ReactNode } from 'react';
import { type ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { NoteField } from '../../components/NoteField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useKeyboardShowEffect } from '../../components/useKeyboardShowEffect';
import { useReducedMotion } from '../../components/useReducedMotion';
import { ZoneTotalsCard } from '../../components/ZoneTotalsCard';
import { SHORT_RIDE_SEC, type Ride } from '../../domain/ride';
import { useActiveRide } from '../../hooks/useActiveRide';
import { useServices } from '../../hooks/useServices';
import { GoalResultCard } from './GoalResultCard';
import { RideStatsCard } from './RideStatsCard';
import { SaveOrDiscardActions } from './SaveOrDiscardActions';
import { TalkTestCard } from './TalkTestCard';
import { useGoalProgress, useRideTimeSpan } from './useRideSummary';

export function SummaryScreen(): ReactNode {
  const activeRide = useActiveRide();
  return activeRide.phase === 'ended' ? <Summary {...activeRide} /> : null;
}

function Summary({ ride, canContinue }: { ride: Ride; canContinue: boolean }): ReactNode {
  const { rideRecorder } = useServices();
  const [noteText, setNoteText] = useState(ride.note ?? '');
  const goalProgress = useGoalProgress(ride);
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);

  // iOS does not scroll a focused multiline field into view. The note is the last child.
  useKeyboardShowEffect(() => scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced }));

  function handleNoteChange(text: string): void {
    setNoteText(text);
    rideRecorder.saveNoteDraft(text);
  }

  return (
    <Screen
      kind="root"
      scrollViewRef={scrollViewRef}
      overline={useRideTimeSpan(ride)}
      title={goalProgress >= 1 ? 'Goal reached' : 'Ride done'}
      titleAction={
        canContinue && (
          <Button
            label="Back to ride"
            variant="tonal"
            size="small"
            onPress={rideRecorder.continueRide}
          />
        )
      }
      footer={
        <SaveOrDiscardActions noteText={noteText} isShortRide={ride.movingSec < SHORT_RIDE_SEC} />
      }
    >
      <GoalResultCard ride={ride} goalProgress={goalProgress} />
      <TalkTestCard ride={ride} />
      <RideStatsCard ride={ride} />
      {ride.avgHr === null ? (
        <Notice
          tone="warning"
          message="No heart rate came through on this ride. Check your sensor before the next one."
        />
      ) : (
        <ZoneTotalsCard ride={ride} />
      )}
      <NoteField value={noteText} onChangeText={handleNoteChange} />
    </Screen>
  );
}
