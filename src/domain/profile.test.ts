import { buildProfile } from '../../test/builders';
import {
  calculateProfileMaxHr,
  canPromptForEffort,
  getProfileTargetBand,
  getRegionUnits,
  isTargetNearRestingHr,
  isUpperLimitUnderTarget,
} from './profile';

const TODAY = '2027-05-13';

test.each([
  [1967, '2027-01-01', 166],
  [1967, '2027-12-31', 166],
  [1967, '2028-01-01', 165],
  [1962, TODAY, 163],
  [1942, TODAY, 149],
])('calculateProfileMaxHr maps birthYear %i on %s to %i', (birthYear, today, expectedMaxHr) => {
  expect(calculateProfileMaxHr({ birthYear, maxHrOverride: null }, today)).toBe(expectedMaxHr);
});

test('calculateProfileMaxHr prefers maxHrOverride', () => {
  expect(calculateProfileMaxHr({ birthYear: 1967, maxHrOverride: 180 }, TODAY)).toBe(180);
});

test('getProfileTargetBand ignores restingHr', () => {
  const targetBand = getProfileTargetBand(buildProfile({ restingHr: 95 }), TODAY);

  expect(targetBand).toEqual({ zone: 2, lowBpm: 100, highBpm: 116 });
});

test.each([
  [false, 'age', true],
  [true, 'age', false],
  [true, 'custom', true],
])(
  'canPromptForEffort maps takesHrMedication %s and zoneMethod %s to %s',
  (takesHrMedication, zoneMethod, expected) => {
    expect(canPromptForEffort({ takesHrMedication, zoneMethod })).toBe(expected);
  },
);

test.each([
  [null, false],
  [115, true],
  [116, false],
])('isUpperLimitUnderTarget maps upperLimitBpm %s to %s for 100–116', (upperLimitBpm, expected) => {
  expect(isUpperLimitUnderTarget(buildProfile({ upperLimitBpm }), TODAY)).toBe(expected);
});

test.each([
  [89, false],
  [90, true],
  [115, true],
])('isTargetNearRestingHr maps restingHr %i to %s for 100–116', (restingHr, expected) => {
  expect(isTargetNearRestingHr({ lowBpm: 100, highBpm: 116 }, restingHr)).toBe(expected);
});

test.each([
  ['US', 'mi'],
  ['GB', 'mi'],
  ['DE', 'km'],
  [null, 'km'],
])('getRegionUnits maps %s to %s', (regionCode, expectedUnits) => {
  expect(getRegionUnits(regionCode)).toBe(expectedUnits);
});
