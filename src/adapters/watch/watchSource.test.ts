import { createTestClock } from '../../../test/stubs/time';
import { createWatchConnectivityStub } from '../../../test/stubs/watchConnectivity';
import { createWatchSource } from './watchSource';

function openFixture() {
  const clock = createTestClock();
  const watchConnectivity = createWatchConnectivityStub();
  const request = { onConnected: jest.fn(), onReading: jest.fn() };
  const connection = createWatchSource(watchConnectivity, clock).openConnection(request);

  function sendMessage({ bpm = 112, ageSec = 0 } = {}) {
    watchConnectivity.events.emit('message', {
      type: 'hr',
      bpm,
      ts: clock.getEpochMs() / 1000 - ageSec,
    });
  }

  function getBpmValues() {
    return request.onReading.mock.calls.map(([{ bpm }]) => bpm);
  }

  return { clock, connection, getBpmValues, request, sendMessage, watchConnectivity };
}

test('reports the connection once for several messages', () => {
  const { request, sendMessage } = openFixture();

  sendMessage({ ageSec: 1 });
  sendMessage();

  expect(request.onConnected).toHaveBeenCalledTimes(1);
});

test('reports no connection for a malformed message', () => {
  const { request, sendMessage } = openFixture();

  sendMessage({ bpm: 'fast' });

  expect(request.onConnected).not.toHaveBeenCalled();
});

test.each([
  [5, 5000],
  [-2, 0],
])('dates a message of age %i s %i ms before the present', (ageSec, expectedAgeMs) => {
  const { clock, request, sendMessage } = openFixture();

  sendMessage({ ageSec });

  expect(request.onReading).toHaveBeenCalledWith({
    bpm: 112,
    monotonicMs: clock.getMonotonicMs() - expectedAgeMs,
  });
});

test.each([6, -6])('drops a message of age %i s', (ageSec) => {
  const { getBpmValues, sendMessage } = openFixture();

  sendMessage({ ageSec });

  expect(getBpmValues()).toEqual([]);
});

test.each([
  ['a duplicate', 0],
  ['an out-of-order message', 1],
])('drops %s', (_description, ageSec) => {
  const { getBpmValues, sendMessage } = openFixture();
  sendMessage();

  sendMessage({ ageSec });

  expect(getBpmValues()).toEqual([112]);
});

test('accepts a repeated bpm with a later ts', () => {
  const { getBpmValues, sendMessage } = openFixture();
  sendMessage({ ageSec: 1 });

  sendMessage();

  expect(getBpmValues()).toEqual([112, 112]);
});

test('accepts messages after the wall clock is set back', () => {
  const { clock, getBpmValues, sendMessage } = openFixture();
  sendMessage();

  clock.setEpochMs(clock.getEpochMs() - 3_600_000);
  sendMessage({ bpm: 113 });

  expect(getBpmValues()).toEqual([112, 113]);
});

test('reports nothing after close', () => {
  const { connection, getBpmValues, sendMessage } = openFixture();

  connection.close();
  sendMessage();

  expect(getBpmValues()).toEqual([]);
});

test('stays subscribed after close, so that the library buffers no messages', () => {
  const { connection, watchConnectivity } = openFixture();

  connection.close();

  expect(watchConnectivity.events.listenerCount('message')).toBe(1);
});
