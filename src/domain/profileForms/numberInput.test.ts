import { parseTypedNumber } from './numberInput';

test.each([
  [' 72 ', 72],
  ['072', 72],
  ['72,0', 72],
  ['72.', 72],
  ['72,5', 72.5],
  ['1 967', 1967],
  ['120 bpm', 120],
  ['120BPM', 120],
  ['\u200f120\u00a0', 120],
  ['١٩٦٧', 1967],
  ['۱۹۶۷', 1967],
  ['१९६७', 1967],
  ['১৯৬৭', 1967],
  ['１９６７', 1967],
  ['٧٢٫٠', 72],
])('parses %j as %d', (text, expectedNumber) => {
  expect(parseTypedNumber(text, 'bpm')).toBe(expectedNumber);
});

test.each(['', 'bpm', 'abc', '1e2', '0x50', '7O', '90-110', '120,000', '20 min', 'Infinity'])(
  'returns null for %j',
  (text) => {
    expect(parseTypedNumber(text, 'bpm')).toBeNull();
  },
);
