import type { RestoreResult } from '../../domain/backup/restore';
import { formatCount } from '../../domain/format';

function describeChanges({ addedRideCount, isProfileRestored }: RestoreResult): string {
  const rides = formatCount(addedRideCount, 'ride');
  if (isProfileRestored) {
    return addedRideCount > 0
      ? `We restored your profile and ${rides}.`
      : 'We restored your profile.';
  }
  return addedRideCount > 0 ? `We added ${rides} to your history.` : 'Nothing was added.';
}

export function getResultText(result: RestoreResult): { title: string; message: string } {
  const changes = describeChanges(result);
  if (result.outcome === 'stopped') {
    return {
      title: 'Restore stopped',
      message: `${changes} To finish, restore the same file again.`,
    };
  }
  if (result.outcome === 'writeFailed') {
    return {
      title: 'We couldn’t finish',
      message: `${changes} Free up some storage, then restore the same file again.`,
    };
  }
  if (result.damagedRideCount > 0) {
    const damagedRides = formatCount(result.damagedRideCount, 'damaged ride');
    return {
      title: 'Part of this backup is damaged',
      message: `${changes} We left out ${damagedRides}. If you have another backup, restore that too.`,
    };
  }
  return { title: 'Backup restored', message: changes };
}
