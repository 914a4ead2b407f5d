import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useEffect, useState, type ReactNode } from 'react';
import { Dialog } from './Dialog';
import { navigateBack } from './NavigationBar';

interface UnsavedChangesGuardProps {
  hasChanges: boolean;
  /** Closes the screen. */
  isSaved: boolean;
}

/** Asks before the Back button, the back gesture or Android's back button closes the screen. */
export function UnsavedChangesGuard({ hasChanges, isSaved }: UnsavedChangesGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

  // `usePreventRemove` blocks navigation until the render after the save.
  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  if (!blockedAction) return null;
  return (
    <Dialog
      icon={PencilOff}
      tone="danger"
      title="Discard your changes?"
      message="They haven’t been saved yet."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
