import { getSchemaErrors } from '../../../test/schemaErrors';
import { goalSchema } from './goalForm';

test.each([
  ['5', 5],
  ['180', 180],
  ['25 Minutes', 25],
  ['25 min.', 25],
])('parses dailyGoalMin %j as %i', (text, expectedMin) => {
  expect(goalSchema.parse({ dailyGoalMin: text })).toEqual({ dailyGoalMin: expectedMin });
});

test.each([
  [' ', 'Enter 5 to 180 minutes.'],
  ['4', 'Enter 5 to 180 minutes.'],
  ['181', 'Enter 5 to 180 minutes.'],
  ['-20', 'Enter 5 to 180 minutes.'],
  ['20,5', 'Enter a whole number.'],
  ['twenty', 'Enter one number, in digits.'],
])('rejects dailyGoalMin %j with %j', (text, expectedMessage) => {
  expect(getSchemaErrors(goalSchema, { dailyGoalMin: text })).toEqual({
    dailyGoalMin: expectedMessage,
  });
});
