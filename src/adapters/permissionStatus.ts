import type { PermissionResponse } from 'expo';
import type { PermissionStatus } from '../domain/access';

/**
 * Ignores `status`, which Android reports as 'denied' in cases where the prompt can still be shown:
 * before the first notification prompt, and after an "Only this time" grant has expired.
 */
export function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

export function toPromptResult({ granted }: PermissionResponse): PermissionStatus {
  return granted ? 'granted' : 'denied';
}
