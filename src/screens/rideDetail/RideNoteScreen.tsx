import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { getNoteError, NoteField } from '../../components/NoteField';
import { SaveFailureNotice } from '../../components/SaveFailureNotice';
import { Screen } from '../../components/Screen';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { normalizeNote, type Ride } from '../../domain/ride';
import { useAction } from '../../hooks/useAction';
import { useRideHeading } from '../../hooks/useRideHeading';
import { useSavedRide } from '../../hooks/useSavedRide';
import { useServices } from '../../hooks/useServices';
import { RideNotFoundScreen } from './RideNotFoundScreen';

function RideNoteEditor({ ride }: { ride: Ride }): ReactNode {
  const { rideHistory } = useServices();
  const heading = useRideHeading(ride);
  const storedText = ride.note ?? '';
  const [text, setText] = useState(storedText);
  const [isSaved, setIsSaved] = useState(false);
  const saving = useAction(() => {
    rideHistory.updateRide(ride.id, { note: normalizeNote(text) });
    setIsSaved(true);
  });

  return (
    <Screen
      title="How was it?"
      overline={heading.title}
      footer={
        <Button
          label="Save note"
          isDisabled={getNoteError(text) !== undefined}
          onPress={saving.runAction}
        />
      }
    >
      {saving.hasFailed && <SaveFailureNotice subject="your note" />}
      <NoteField value={text} onChangeText={setText} autoFocus />
      <UnsavedChangesGuard hasChanges={text.trim() !== storedText} isSaved={isSaved} />
    </Screen>
  );
}

export function RideNoteScreen(): ReactNode {
  const ride = useSavedRide(useLocalSearchParams<{ rideId: string }>().rideId);
  return ride ? <RideNoteEditor key={ride.id} ride={ride} /> : <RideNotFoundScreen />;
}
