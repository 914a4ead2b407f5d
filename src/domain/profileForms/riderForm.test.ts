import { getSchemaErrors } from '../../../test/schemaErrors';
import { PROFILE_DEFAULTS } from '../profile';
import { createRiderSchema, EMPTY_RIDER_INPUT } from './riderForm';

const TODAY = '2027-05-13';
const VALID_INPUT = { ...EMPTY_RIDER_INPUT, birthYear: '1967' };

function getErrors(input, target = {}) {
  const schema = createRiderSchema({ ...PROFILE_DEFAULTS, ...target }, TODAY);
  return getSchemaErrors(schema, { ...VALID_INPUT, ...input });
}

test('parses blank optional fields as null', () => {
  const rider = createRiderSchema(PROFILE_DEFAULTS, TODAY).parse({
    ...VALID_INPUT,
    restingHr: ' ',
  });

  expect(rider).toEqual({
    birthYear: 1967,
    restingHr: null,
    maxHrOverride: null,
    takesHrMedication: false,
  });
});

test.each([
  ['birthYear', '1927'],
  ['birthYear', '2009'],
  ['restingHr', '30'],
  ['restingHr', '120'],
  ['maxHrOverride', '100'],
  ['maxHrOverride', '220'],
])('accepts %s %j', (fieldName, text) => {
  expect(getErrors({ [fieldName]: text })).toEqual({});
});

test.each([
  ['birthYear', '', 'Enter the year you were born.'],
  ['birthYear', '62', 'Enter the full year: 1962, or 1965 if you turn 62 this year.'],
  ['birthYear', '05', 'Enter the year as four digits, like 1962.'],
  ['birthYear', '19677', 'Enter the year as four digits, like 1962.'],
  ['birthYear', '3/4/1967', 'Enter the year as four digits, like 1962.'],
  ['birthYear', '1926', 'This app is for ages 18 to 100. Enter a year from 1927 to 2009.'],
  ['birthYear', '2010', 'This app is for ages 18 to 100. Enter a year from 1927 to 2009.'],
  ['restingHr', '29', 'Enter 30 to 120 bpm.'],
  ['restingHr', '121', 'Enter 30 to 120 bpm.'],
  ['restingHr', '60-70', 'Enter one number, in digits.'],
  ['maxHrOverride', '99', 'Enter 100 to 220 bpm.'],
  ['maxHrOverride', '221', 'Enter 100 to 220 bpm.'],
])('rejects %s %j with %j', (fieldName, text, expectedMessage) => {
  expect(getErrors({ [fieldName]: text })).toEqual({ [fieldName]: expectedMessage });
});

test('rejects a maxHrOverride equal to restingHr', () => {
  expect(getErrors({ restingHr: '110', maxHrOverride: '110' })).toEqual({
    maxHrOverride: 'Your maximum must be above your resting heart rate of 110 bpm.',
  });
});

test.each([
  ['birthYear', '1987'],
  ['maxHrOverride', '180'],
])('rejects a %s that raises the target above upperLimitBpm', (fieldName, text) => {
  expect(getErrors({ [fieldName]: text }, { upperLimitBpm: 120 })).toEqual({
    [fieldName]: expect.stringContaining('108–126 bpm, past your upper limit of 120'),
  });
});
