export interface TaskQueue {
  /** Starts `task` after every earlier task has settled, and settles as `task` does. */
  runTask(task: () => Promise<void>): Promise<void>;
}

export function createTaskQueue(): TaskQueue {
  let lastResult = Promise.resolve();
  return {
    runTask(task) {
      lastResult = lastResult.then(task, task);
      return lastResult;
    },
  };
}
