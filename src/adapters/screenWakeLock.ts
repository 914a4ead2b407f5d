import type * as KeepAwake from 'expo-keep-awake';
import noop from 'lodash/noop';
import { createTaskQueue } from '../domain/taskQueue';
import type { ScreenWakeLock } from '../ports/ScreenWakeLock';

const WAKE_LOCK_TAG = 'ride';

type KeepAwakeClient = Pick<typeof KeepAwake, 'activateKeepAwakeAsync' | 'deactivateKeepAwake'>;

export function createScreenWakeLock(keepAwake: KeepAwakeClient): ScreenWakeLock {
  const queue = createTaskQueue();

  function deactivateTag(): Promise<void> {
    // Android rejects once the activity is destroyed, which has already released the lock.
    return keepAwake.deactivateKeepAwake(WAKE_LOCK_TAG).catch(noop);
  }

  async function activateTag(): Promise<void> {
    // While the tag is registered, the library sets no flag on a recreated Android activity.
    await deactivateTag();
    await keepAwake.activateKeepAwakeAsync(WAKE_LOCK_TAG);
  }

  return {
    acquireLock: () => queue.runTask(activateTag),
    releaseLock: () => queue.runTask(deactivateTag),
  };
}
