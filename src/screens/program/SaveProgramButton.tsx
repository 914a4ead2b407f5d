import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../components/Button';
import { SaveFailureNotice } from '../../components/SaveFailureNotice';
import type { Profile } from '../../domain/profile';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';

interface SaveProgramButtonProps extends Omit<ButtonProps, 'onPress'> {
  changes: Partial<Profile>;
  onSaved?: () => void;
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
