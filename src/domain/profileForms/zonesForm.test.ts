import { buildProfile } from '../../../test/builders';
import { getSchemaErrors } from '../../../test/schemaErrors';
import { createPersonalTarget } from '../personalRange';
import { createZoneBands } from '../zones';
import { createZonesSchema, toZonesInput } from './zonesForm';

const TODAY = '2027-05-13';
const DOCTOR_TARGET = createPersonalTarget({ lowBpm: 90, highBpm: 110 }, 'doctor');
const TALK_TEST_TARGET = createPersonalTarget({ lowBpm: 80, highBpm: 96 }, 'talkTest');
const RIDER_TARGET = {
  zoneMethod: 'custom',
  customZoneBands: createZoneBands([40, 90, 105, 120, 140, 220]),
  customZoneSource: 'rider',
  targetZone: 3,
};

function parseEdit(input, settings = {}) {
  const profile = buildProfile(settings);
  return createZonesSchema(profile, TODAY).parse({ ...toZonesInput(profile), ...input });
}

function getErrors(input) {
  const profile = buildProfile();
  return getSchemaErrors(createZonesSchema(profile, TODAY), { ...toZonesInput(profile), ...input });
}

function buildDoctorInput(lowBpm, highBpm) {
  return { source: 'doctor', doctorRange: { lowBpm, highBpm } };
}

function buildBoundsInput(bounds) {
  return { source: 'rider', zoneBounds: bounds.map(String) };
}

test.each([
  ['age', { zoneMethod: 'age', targetZone: 3, upperLimitBpm: 140 }],
  ['doctor', DOCTOR_TARGET],
  ['rider', RIDER_TARGET],
  ['talkTest', TALK_TEST_TARGET],
])('returns unedited %s settings unchanged', (_source, settings) => {
  expect(parseEdit({}, settings)).toMatchObject(settings);
});

test('makes doctorRange the target band, whichever zone was selected', () => {
  const output = parseEdit({ ...buildDoctorInput('90', '110 bpm'), targetZone: 4 });

  expect(output.customZoneBands[output.targetZone - 1]).toEqual({
    zone: 2,
    lowBpm: 90,
    highBpm: 110,
  });
});

test("clears the custom bands for source 'age'", () => {
  expect(parseEdit({ source: 'age' }, DOCTOR_TARGET)).toMatchObject({
    zoneMethod: 'age',
    customZoneBands: null,
    customZoneSource: null,
  });
});

test("sets customZoneSource to 'rider' when the target leaves the talk-test range", () => {
  expect(parseEdit({ targetZone: 3 }, TALK_TEST_TARGET).customZoneSource).toBe('rider');
});

test("keeps zoneMethod 'age' for a medicated rider's unedited age-based bounds", () => {
  const input = buildBoundsInput([83, 100, 116, 133, 149, 166]);

  expect(parseEdit(input, { takesHrMedication: true }).zoneMethod).toBe('age');
});

test('ignores invalid fields of another source', () => {
  expect(getErrors({ ...buildDoctorInput('abc', ''), source: 'age' })).toEqual({});
});

test.each([
  ['', '110', { 'doctorRange.lowBpm': 'Enter 50 to 200 bpm.' }],
  ['49', '110', { 'doctorRange.lowBpm': 'Enter 50 to 200 bpm.' }],
  ['90', '201', { 'doctorRange.highBpm': 'Enter 50 to 200 bpm.' }],
  ['110', '110', { 'doctorRange.highBpm': 'Must be above the lowest, 110.' }],
])('rejects doctorRange %j to %j', (lowBpm, highBpm, expectedErrors) => {
  expect(getErrors(buildDoctorInput(lowBpm, highBpm))).toEqual(expectedErrors);
});

test.each([
  [[39, 90, 105, 120, 140, 160], { 'zoneBounds.0': 'Enter 40 to 220 bpm.' }],
  [[70, 90, 105, 120, 140, 221], { 'zoneBounds.5': 'Enter 40 to 220 bpm.' }],
  [[70, 90, 90, 120, 140, 160], { 'zoneBounds.2': 'Must be above 90, where zone 2 starts.' }],
])('rejects zoneBounds %j', (bounds, expectedErrors) => {
  expect(getErrors(buildBoundsInput(bounds))).toEqual(expectedErrors);
});

test('accepts an upperLimitBpm equal to the top of the target band', () => {
  expect(parseEdit({ upperLimitBpm: '116' }).upperLimitBpm).toBe(116);
});

test.each([
  ['targetZone', { targetZone: 3 }],
  ['doctorRange', buildDoctorInput('110', '133')],
  ['zoneBounds', buildBoundsInput([83, 100, 133, 140, 149, 166])],
])('rejects an upperLimitBpm under the target that %s sets', (_fieldName, input) => {
  expect(getErrors({ ...input, upperLimitBpm: '132' })).toEqual({
    upperLimitBpm:
      'Your zone goes up to 133 bpm, past this limit. Lower the zone, or enter 133 or more.',
  });
});
