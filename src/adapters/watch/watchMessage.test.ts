import fc from 'fast-check';
import { parseWatchMessage } from './watchMessage';

const MESSAGE = { type: 'hr', bpm: 112, ts: 1_718_000_000 };

test('converts ts from seconds to milliseconds', () => {
  expect(parseWatchMessage(MESSAGE)).toEqual({ bpm: 112, sentAtEpochMs: 1_718_000_000_000 });
});

test('rounds a fractional bpm', () => {
  expect(parseWatchMessage({ ...MESSAGE, bpm: 111.6 }).bpm).toBe(112);
});

test.each([
  ['null', null],
  ['another type', { ...MESSAGE, type: 'status' }],
  ['a string bpm', { ...MESSAGE, bpm: '112' }],
  ['a NaN bpm', { ...MESSAGE, bpm: NaN }],
  ['an infinite ts', { ...MESSAGE, ts: Infinity }],
  ['a missing ts', { type: 'hr', bpm: 112 }],
])('returns null for %s', (_description, message) => {
  expect(parseWatchMessage(message)).toBeNull();
});

test('returns null or an integer bpm for random objects', () => {
  const field = fc.oneof(fc.double(), fc.anything());
  const messages = fc.oneof(
    fc.anything(),
    fc.record({ type: fc.constant('hr'), bpm: field, ts: field }),
  );
  const property = fc.property(messages, (message) => {
    const reading = parseWatchMessage(message);
    expect(reading === null || Number.isInteger(reading.bpm)).toBe(true);
  });

  fc.assert(property, { seed: 1718, numRuns: 2000 });
});
