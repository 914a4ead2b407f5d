import { createTestClock } from '../../test/stubs/time';
import { applyTimeout, setTickTimeout } from './timeout';

describe('setTickTimeout', () => {
  test.each([
    [2, 0],
    [3, 1],
    [10, 1],
  ])(
    'with delayMs 3000, after %i s has called back %i times',
    async (elapsedSec, expectedCount) => {
      const clock = createTestClock();
      const callback = jest.fn();
      setTickTimeout(clock, 3000, callback);

      await clock.advanceTime(elapsedSec);

      expect(callback).toHaveBeenCalledTimes(expectedCount);
    },
  );

  test('calls back on the first tick after a suspension', () => {
    const clock = createTestClock();
    const callback = jest.fn();
    setTickTimeout(clock, 3000, callback);

    clock.skipTime(60_000);
    clock.emitTick();

    expect(callback).toHaveBeenCalledTimes(1);
  });
});

describe('applyTimeout', () => {
  const OPTIONS = { timeoutMs: 3000, operation: 'Write' };

  test('resolves to the result of the promise', async () => {
    const clock = createTestClock();

    expect(await applyTimeout(Promise.resolve(7), { ...OPTIONS, clock })).toBe(7);
  });

  test('unsubscribes from ticks when the promise settles', async () => {
    const clock = createTestClock();

    await applyTimeout(Promise.resolve(7), { ...OPTIONS, clock });

    expect(clock.getTickListenerCount()).toBe(0);
  });

  test('rejects with the name of the operation after timeoutMs', async () => {
    const clock = createTestClock();

    const result = Promise.all([
      applyTimeout(new Promise(() => {}), { ...OPTIONS, clock }),
      clock.advanceTime(3),
    ]);

    await expect(result).rejects.toThrow('Write timed out after 3000 ms');
  });
});
