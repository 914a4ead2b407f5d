import range from 'lodash/range';
import { buildProfile, buildRide } from '../../test/builders';
import {
  createBandsAroundRange,
  createPersonalTarget,
  suggestTalkTestRange,
} from './personalRange';
import { listZoneBounds } from './zones';

describe('createBandsAroundRange', () => {
  test.each([
    [90, 110, [75, 90, 110, 125, 140, 155]],
    [50, 200, [40, 50, 200, 206, 212, 218]],
  ])('maps %i–%i to the bounds %j', (lowBpm, highBpm, expectedBounds) => {
    expect(listZoneBounds(createBandsAroundRange({ lowBpm, highBpm }))).toEqual(expectedBounds);
  });

  test('returns increasing bands within 40–220 for every range within 50–200', () => {
    const bands = range(50, 200).flatMap((lowBpm) =>
      range(lowBpm + 1, 201).flatMap((highBpm) => createBandsAroundRange({ lowBpm, highBpm })),
    );

    const invalidBands = bands.filter(
      ({ lowBpm, highBpm }) => lowBpm < 40 || highBpm <= lowBpm || highBpm > 220,
    );

    expect(invalidBands).toEqual([]);
  });
});

describe('suggestTalkTestRange', () => {
  function suggestRange({ ride = {}, profile = {} }) {
    return suggestTalkTestRange(
      buildRide({ avgHr: 88, secLow: 1500, secInTarget: 0, secHigh: 0, ...ride }),
      buildProfile({ takesHrMedication: true, ...profile }),
      '2027-05-13',
    );
  }

  test.each([
    ['a ride entirely under the target', {}],
    ['just over half of the time under the target', { secLow: 901, secInTarget: 899 }],
    ['5 minutes of heart rate', { secLow: 300 }],
  ])('returns avgHr ± 8 for %s', (_description, ride) => {
    expect(suggestRange({ ride })).toEqual({ lowBpm: 80, highBpm: 96 });
  });

  test.each([
    ['a rider without medication', { profile: { takesHrMedication: false } }],
    [
      'a rider with a personal range',
      { profile: createPersonalTarget({ lowBpm: 100, highBpm: 120 }, 'doctor') },
    ],
    ['a ride without heart rate', { ride: { avgHr: null } }],
    ['half of the time under the target', { ride: { secLow: 900, secInTarget: 900 } }],
    ['less than 5 minutes of heart rate', { ride: { secLow: 299 } }],
    ['an average that would not lower the target', { ride: { avgHr: 108, secHigh: 1000 } }],
    ['a range that would start under 50 bpm', { ride: { avgHr: 57 } }],
  ])('returns null for %s', (_description, overrides) => {
    expect(suggestRange(overrides)).toBeNull();
  });

  test('returns null when the range would raise the top of the target of 72–84', () => {
    expect(suggestRange({ ride: { avgHr: 78 }, profile: { maxHrOverride: 120 } })).toBeNull();
  });
});
