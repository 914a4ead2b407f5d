import { buildRide } from '../../../test/builders';
import { buildTestReport } from '../../../test/reportBuilders';
import { calculateZoneBands } from '../zones';

const CUSTOM_ZONES = { zoneMethod: 'custom', customZoneBands: calculateZoneBands(166) };

test.each([
  ['60–70% of a maximum of 166 bpm, estimated for age 60.', {}],
  ['70–80% of a maximum of 180 bpm, entered by the rider.', { maxHrOverride: 180, targetZone: 3 }],
  ['Chosen by the rider.', { ...CUSTOM_ZONES, customZoneSource: 'rider' }],
  ['From a doctor, as entered by the rider.', { ...CUSTOM_ZONES, customZoneSource: 'doctor' }],
  [
    'Set from a ride on which the rider could talk comfortably.',
    { ...CUSTOM_ZONES, customZoneSource: 'talkTest' },
  ],
])("gives the origin of the target range as '%s'", (expectedNote, profile) => {
  expect(buildTestReport({ profile, rides: [] }).rangeNotes).toEqual([expectedNote]);
});

test.each([
  [[166], undefined],
  [[150, 150, 166], 'Earlier rides used 90–105 bpm.'],
  [[180, 150], 'Earlier rides used 90–105 and 108–126 bpm.'],
  [[180, 150, 170], 'Earlier rides used 3 ranges within 90–126 bpm.'],
])('describes the other target ranges of rides with maximums %j', (maximums, expectedNote) => {
  const rides = maximums.map((maxHr) => buildRide({ zoneBands: calculateZoneBands(maxHr) }));

  expect(buildTestReport({ rides }).rangeNotes[1]).toBe(expectedNote);
});

test('states upperLimitBpm', () => {
  expect(buildTestReport({ profile: { upperLimitBpm: 130 } }).rangeNotes).toContain(
    'Upper limit: 130 bpm.',
  );
});

test('states reported medication', () => {
  expect(buildTestReport({ profile: { takesHrMedication: true } }).rangeNotes).toContain(
    'The rider reports medication that affects heart rate.',
  );
});

test('scales barRatio to the highest week', () => {
  const rides = [buildRide({ localDate: '2027-05-03' }), buildRide({ secInTarget: 300 })];

  expect(
    buildTestReport({ rides })
      .rows.slice(-3)
      .map((row) => row.barRatio),
  ).toEqual([0, 1, 0.25]);
});

test('sets barRatio to 0 when no week has a minute in zone', () => {
  expect(buildTestReport({ rides: [buildRide({ secInTarget: 0 })] }).rows[11].barRatio).toBe(0);
});
