export interface SerialQueue {
  /** Starts `task` once every earlier task has settled, and settles like it. */
  enqueueTask(task: () => Promise<void>): Promise<void>;
}

export function createSerialQueue(): SerialQueue {
  let lastResult = Promise.resolve();
  return {
    enqueueTask(task) {
      lastResult = lastResult.then(task, task);
      return lastResult;
    },
  };
}
