import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { getNoteError } from '../../components/NoteField';
import { Notice } from '../../components/Notice';
import { SaveFailureNotice } from '../../components/SaveFailureNotice';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

const DISCARD_PROMPTS = {
  shortRide: {
    icon: Timer,
    title: 'Discard this short ride?',
    message: 'It lasted less than a minute.',
  },
  requested: {
    icon: Trash,
    title: 'Discard this ride?',
    message: 'It won’t count toward your goal, and you can’t get it back.',
  },
};

interface SaveOrDiscardActionsProps {
  noteText: string;
  /** Opens with the offer to discard. */
  isShortRide?: boolean;
}

export function SaveOrDiscardActions({
  noteText,
  isShortRide = false,
}: SaveOrDiscardActionsProps): ReactNode {
  const { rideRecorder } = useServices();
  const [prompt, setPrompt] = useState(isShortRide ? DISCARD_PROMPTS.shortRide : null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const noteError = getNoteError(noteText);
  const save = useAction(() => {
    rideRecorder.saveRide(noteText);
    router.navigate('/history');
  });
  const discard = useAction(() => {
    setPrompt(null);
    rideRecorder.discardRide();
  });

  function submitRide(): void {
    setIsSubmitted(true);
    if (noteError === undefined) save.runAction();
  }

  return (
    <>
      {isSubmitted && noteError !== undefined && <Notice tone="danger" message={noteError} />}
      {save.hasFailed && <SaveFailureNotice subject="your ride" />}
      {discard.hasFailed && (
        <Notice tone="danger" message="We couldn’t discard this ride. Please try again." />
      )}
      <View style={styles.row}>
        <Button
          label="Discard"
          variant="secondary"
          onPress={() => setPrompt(DISCARD_PROMPTS.requested)}
          style={styles.discardButton}
        />
        <Button label="Save ride" onPress={submitRide} style={styles.saveButton} />
      </View>
      {prompt && (
        <Dialog
          {...prompt}
          tone="danger"
          confirmLabel="Discard ride"
          cancelLabel="Keep ride"
          onConfirm={discard.runAction}
          onCancel={() => setPrompt(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  discardButton: { flexGrow: 1 },
  saveButton: { flexGrow: 6 },
});
