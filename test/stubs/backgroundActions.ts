/** Stands in for react-native-background-actions, whose `start` resolves before the task runs. */
export function createBackgroundServiceStub() {
  let isRunning = false;

  const stub = {
    /** While true, the task runs only when the test calls `runTask`. */
    isTaskDelayed: false,
    runTask: null,
    isRunning: () => isRunning,
    stop: jest.fn(async () => void (isRunning = false)),

    start: jest.fn(async (task) => {
      isRunning = true;
      stub.runTask = () => void task().then(stub.stop);
      if (!stub.isTaskDelayed) void Promise.resolve().then(stub.runTask);
    }),
  };
  return stub;
}
