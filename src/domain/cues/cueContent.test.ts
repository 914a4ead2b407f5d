import { getCueText } from './cueContent';

test.each([
  ['low', 'Heart rate low — add effort'],
  ['high', 'Heart rate high — ease off'],
  ['warmUp', 'Heart rate low — warm up gently'],
  ['signalLost', 'Heart rate signal lost'],
])("uses the specified sentence for '%s'", (kind, expectedText) => {
  expect(getCueText({ kind, bpm: 90, secInTarget: 0 }, false)).toBe(expectedText);
});

test('gives the bpm and the whole minutes in zone in an update', () => {
  const cue = { kind: 'update', bpm: 112, secInTarget: 299 };

  expect(getCueText(cue, false)).toBe('Heart rate 112. 4 minutes in zone');
});

test('omits the bpm from an update without a signal', () => {
  expect(getCueText({ kind: 'update', bpm: null, secInTarget: 60 }, false)).toBe(
    '1 minute in zone',
  );
});
