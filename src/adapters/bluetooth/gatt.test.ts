import { fromByteArray } from 'base64-js';
import fc from 'fast-check';
import { parseBatteryLevel, parseHrMeasurement } from './gatt';

const PROPERTY_OPTIONS = { seed: 2037, numRuns: 5000 };

describe('parseHrMeasurement', () => {
  test.each([
    ['a uint8 bpm', [0x00, 0x5a], 90],
    ['a little-endian uint16 bpm', [0x01, 0x04, 0x01], 260],
    ['detected skin contact', [0x06, 0x5a], 90],
    ['a contact flag without contact support', [0x02, 0x5a], 90],
    ['an energy field', [0x08, 0x5a, 0x10, 0x00], 90],
    ['two RR intervals', [0x10, 0x5a, 0xab, 0x02, 0xb0, 0x02], 90],
    ['every field', [0x1f, 0x5a, 0x00, 0x10, 0x00, 0xab, 0x02], 90],
    ['reserved flags', [0xe0, 0x5a], 90],
  ])('reads a packet with %s', (_description, bytes, expectedBpm) => {
    expect(parseHrMeasurement(fromByteArray(bytes))).toBe(expectedBpm);
  });

  test.each([
    ['an empty packet', []],
    ['flags without a bpm', [0x00]],
    ['a truncated uint16 bpm', [0x01, 0x5a]],
    ['lost skin contact', [0x04, 0x5a]],
  ])('returns null for %s', (_description, bytes) => {
    expect(parseHrMeasurement(fromByteArray(bytes))).toBeNull();
  });

  test('returns null for a null value', () => {
    expect(parseHrMeasurement(null)).toBeNull();
  });

  test('returns null or a uint16 for random bytes', () => {
    const property = fc.property(fc.uint8Array({ maxLength: 23 }), (bytes) => {
      const bpm = parseHrMeasurement(fromByteArray(bytes));
      expect(bpm === null || (Number.isInteger(bpm) && bpm >= 0 && bpm <= 0xffff)).toBe(true);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('parseBatteryLevel', () => {
  test.each([
    [[0], 0],
    [[100], 100],
    [[101], null],
    [[], null],
  ])('maps bytes %j to %p', (bytes, expectedPercent) => {
    expect(parseBatteryLevel(fromByteArray(bytes))).toBe(expectedPercent);
  });
});
