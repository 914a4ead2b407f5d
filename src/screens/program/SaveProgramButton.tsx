import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../components/Button';
import { Notice } from '../../components/Notice';
import type { Profile } from '../../domain/profile';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

interface SaveProgramButtonProps extends Omit<ButtonProps, 'onPress'> {
  changes: Partial<Profile>;
  onSaved?: () => void;
}

export function SaveFailureNotice(): ReactNode {
  return (
    <Notice tone="danger" message="We couldn’t save that. Free up some space and try again." />
  );
}

/** Stores `changes` in the profile, and shows a failed write above itself. */
export function SaveProgramButton({
  changes,
  onSaved,
  ...buttonProps
}: SaveProgramButtonProps): ReactNode {
  const { riderProfile } = useServices();
  const { runAction, hasFailed } = useAction(() => {
    riderProfile.updateProfile(changes);
    onSaved?.();
  });
  return (
    <>
      {hasFailed && <SaveFailureNotice />}
      <Button {...buttonProps} onPress={runAction} />
    </>
  );
}
