import { createAndroidRideSupportStub } from '../../test/stubs/rideSupport';
import { createAndroidClock, createIosClock } from './clock';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reads monotonic time and the UTC offset from the native module', () => {
  const clock = createIosClock({ getMonotonicMs: () => 42, getUtcOffsetMin: () => -300 });

  expect([clock.getMonotonicMs(), clock.getUtcOffsetMin()]).toEqual([42, -300]);
});

test('on iOS, ticks once per second', () => {
  const listener = jest.fn();
  createIosClock({}).subscribeToTicks(listener);

  jest.advanceTimersByTime(3000);

  expect(listener).toHaveBeenCalledTimes(3);
});

test('on iOS, clears the timer when the last listener unsubscribes', () => {
  const unsubscribe = createIosClock({}).subscribeToTicks(jest.fn());

  unsubscribe();

  expect(jest.getTimerCount()).toBe(0);
});

test('on Android, keeps one native ticker running while a listener remains', () => {
  const rideSupport = createAndroidRideSupportStub();
  const clock = createAndroidClock(rideSupport);
  const remainingListener = jest.fn();
  const unsubscribe = clock.subscribeToTicks(jest.fn());
  clock.subscribeToTicks(remainingListener);

  unsubscribe();
  rideSupport.advanceOneSecond();

  expect(rideSupport.startTicker.mock.calls).toEqual([[1000]]);
  expect(remainingListener).toHaveBeenCalledTimes(1);
});

test('on Android, stops the native ticker when the last listener unsubscribes', () => {
  const rideSupport = createAndroidRideSupportStub();
  const unsubscribe = createAndroidClock(rideSupport).subscribeToTicks(jest.fn());

  unsubscribe();

  expect(rideSupport.isTickerRunning).toBe(false);
});
