import { createTaskQueue } from '../../domain/taskQueue';
import type { HrSource } from '../../ports/HrSource';
import { createStrapConnection, type StrapConnectionDependencies } from './strapConnection';

export function createStrapSource(dependencies: StrapConnectionDependencies): HrSource {
  // The library cancels by device id, so a late cancellation would end the next attempt.
  const queue = createTaskQueue();

  return {
    openConnection(request) {
      const { runUntilClosed, close } = createStrapConnection(dependencies, request);
      void queue.runTask(runUntilClosed);
      return { close };
    },
  };
}
