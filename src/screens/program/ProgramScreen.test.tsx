import { fireEvent, screen } from '@testing-library/react-native';
import { buildRide } from '../../../test/builders';
import { buildPlannedRides, TEST_PROGRAM_START } from '../../../test/programBuilders';
import { openPath, pickDate, pressControl, renderApp } from '../../../test/renderApp';
import { createConfiguredDevice, type ConfiguredDeviceOptions } from '../../../test/testDevice';

const IN_WEEK_5 = {
  profile: { programStart: TEST_PROGRAM_START },
  rides: [...buildPlannedRides(4), buildRide({ localDate: '2027-05-10' })],
};
const ON_LAST_DAY_OF_WEEK_5 = { ...IN_WEEK_5, epochMs: Date.parse('2027-05-16T09:00:00Z') };
const AFTER_BREAK = { ...IN_WEEK_5, epochMs: Date.parse('2027-05-25T09:00:00Z') };

async function renderProgram(options?: ConfiguredDeviceOptions) {
  const app = await renderApp(await createConfiguredDevice(options));
  await openPath('/program');
  return { ...app, getProfile: app.services.riderProfile.getProfile };
}

test('starts week 1 today', async () => {
  await renderProgram();

  await pressControl('Start today');

  expect(screen.getByLabelText(/^Week 1, current, 13 May – 19 May/)).toBeVisible();
});

test('starts on a chosen date', async () => {
  await renderProgram();

  await pressControl('Choose a start date');
  await pickDate('Start date', '2027-05-17');
  await pressControl('Start on 17 May');

  expect(screen.getByRole('heading', { name: 'Starts in 4 days' })).toBeVisible();
});

test('moves a future start to today', async () => {
  const app = await renderProgram({ profile: { programStart: '2027-05-17' } });

  await pressControl('Start today instead');

  expect(app.getProfile().programStart).toBe('2027-05-13');
});

test('leaves dailyGoalMin unchanged on start', async () => {
  const app = await renderProgram();

  await pressControl('Start today');

  expect(app.getProfile().dailyGoalMin).toBe(20);
});

test('ignores the second tap of a double tap on "Start today"', async () => {
  const app = await renderProgram();

  fireEvent.press(screen.getByRole('button', { name: 'Start today' }));
  await pressControl('Set goal to 10 min');

  expect(app.getProfile().dailyGoalMin).toBe(20);
});

test('shows a failed write', async () => {
  const app = await renderProgram();
  app.device.setDiskFull(true);

  await pressControl('Start today');

  expect(screen.getByText(/couldn’t save/)).toBeVisible();
});

test("shows the week's rides and minutes against the plan", async () => {
  await renderProgram(IN_WEEK_5);

  expect(screen.getByLabelText('Rides, 1 of 4')).toBeVisible();
  expect(screen.getByLabelText('Minutes in zone, 20 of 72')).toBeVisible();
});

test('labels a past day without a ride as a rest day', async () => {
  await renderProgram(IN_WEEK_5);

  expect(screen.getByLabelText(/^Tuesday.*rest day$/)).toBeVisible();
});

test("adopts the week's minutes as dailyGoalMin with one press", async () => {
  const app = await renderProgram(IN_WEEK_5);

  await pressControl('Set goal to 18 min');

  expect(app.getProfile().dailyGoalMin).toBe(18);
});

test.each([
  ['a regular rider', /try one assist level lower/, false, 7],
  ['a rider on medication', /^Go by how you feel/, true, 7],
  ['a rider after a break', /^Go by how you feel/, false, 5],
])(
  'advises %s in week 8 with %s',
  async (_, expectedAdvice, takesHrMedication, riddenWeekCount) => {
    const programStart = '2027-03-22';

    await renderProgram({
      profile: { programStart, takesHrMedication },
      rides: buildPlannedRides(riddenWeekCount, programStart),
    });

    expect(screen.getByText(expectedAdvice)).toBeVisible();
  },
);

test('offers a rider who is behind to repeat the current week', async () => {
  await renderProgram(ON_LAST_DAY_OF_WEEK_5);

  await pressControl('Repeat week 5');

  expect(screen.getByLabelText(/^Week 5, 17 May – 23 May/)).toBeVisible();
});

test('cancels the repeat of the current week', async () => {
  const app = await renderProgram(ON_LAST_DAY_OF_WEEK_5);
  await pressControl('Repeat week 5');

  await pressControl('Don’t repeat');

  expect(app.getProfile().repeatedWeeks).toEqual([]);
});

test('leads from Home back to week 5 after two weeks without a ride', async () => {
  await renderApp(await createConfiguredDevice(AFTER_BREAK));

  await pressControl('Week 7 of 12, Been away? Pick up at week 5');
  await pressControl('Pick up at week 5');
  await pressControl('Repeat week 5');

  expect(screen.getByLabelText(/^Week 5, current, 24 May – 30 May/)).toBeVisible();
});

test('repeats an earlier week than the suggested one', async () => {
  await renderProgram(AFTER_BREAK);

  await pressControl('Repeat a week');
  await pressControl(/^Week 3/, 'radio');
  await pressControl('Repeat week 3');

  expect(screen.getByRole('heading', { name: 'Week 3 of 12' })).toBeVisible();
});

test('redirects /program-repeat to the introduction without a program', async () => {
  await renderApp(await createConfiguredDevice());

  await openPath('/program-repeat');

  expect(screen.getByRole('button', { name: 'Start today' })).toBeVisible();
});

test('clears repeatedWeeks on a restart', async () => {
  const repeatedWeeks = [{ startDate: '2027-04-19', endDate: '2027-04-25' }];
  const app = await renderProgram({ profile: { programStart: TEST_PROGRAM_START, repeatedWeeks } });

  await pressControl('Start over');
  await pressControl('Start today');

  expect(app.getProfile()).toMatchObject({ programStart: '2027-05-13', repeatedWeeks: [] });
});

test.each([
  ['Leave', null],
  ['Stay', TEST_PROGRAM_START],
])("after '%s' in the leave dialog, programStart is %s", async (answer, expectedStart) => {
  const app = await renderProgram(IN_WEEK_5);

  await pressControl('Leave the program');
  await pressControl(answer);

  expect(app.getProfile().programStart).toBe(expectedStart);
});

test('omits the celebration for a completed program without rides', async () => {
  await renderProgram({ profile: { programStart: '2027-01-04' } });

  expect(screen.getByRole('heading', { name: 'Program complete' })).toBeVisible();
  expect(screen.queryByText(/Well done/)).toBeNull();
});
