import { buildRide } from '../../../test/builders';
import { buildProgramProgress } from '../../../test/programBuilders';
import { listTimelineEntries } from './timeline';

const AFTER_TWO_REPEATS = {
  today: '2027-05-24',
  repeatedWeeks: [
    { startDate: '2027-05-10', endDate: '2027-05-16' },
    { startDate: '2027-05-17', endDate: '2027-05-23' },
  ],
};

test('merges consecutive repeated weeks without rides into one break', () => {
  const entries = listTimelineEntries(buildProgramProgress(AFTER_TWO_REPEATS));

  expect(entries.slice(4, 6)).toMatchObject([
    { kind: 'break', startDate: '2027-05-10', endDate: '2027-05-23' },
    { kind: 'current', title: 'Week 5' },
  ]);
});

test('keeps the result of a repeated week with rides', () => {
  const progress = buildProgramProgress({ ...AFTER_TWO_REPEATS, rides: [buildRide()] });

  expect(listTimelineEntries(progress)[4]).toMatchObject({
    kind: 'extra',
    detail: '1 ride · 20 min',
  });
});

test('shows no zero for a past week without rides', () => {
  expect(listTimelineEntries(buildProgramProgress())[0].detail).toBe('A week off the bike');
});

test('shows the plan of a future week', () => {
  expect(listTimelineEntries(buildProgramProgress())[11].detail).toBe('5 rides of 30 min');
});
