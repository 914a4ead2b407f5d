import { screen } from '@testing-library/react-native';
import { buildRide } from '../builders';
import { pressControl, renderApp, type RenderedApp } from '../renderApp';
import { endRide } from '../rideActions';
import { createConfiguredDevice } from '../testDevice';

const WEEK_SEC = 7 * 24 * 3600;

// The test launches the app 14 times.
jest.setTimeout(300_000);

/** Week number, rides, and minutes in zone per ride. */
const WEEKS_BEFORE_REPEAT = [
  [2, 3, 13],
  [3, 3, 16],
  [4, 3, 20],
];
const WEEKS_AFTER_REPEAT = [
  [5, 4, 18],
  [6, 4, 20],
  [7, 4, 23],
  [8, 4, 26],
  [9, 4, 29],
  [10, 5, 26],
  [11, 5, 28],
  [12, 5, 30],
];

/** The first 5 s of a ride have no zone state. */
async function recordTenMinutesInZone(app: RenderedApp) {
  await pressControl('Start ride');
  await app.sendBpm(108, 610);
  await endRide();
  await pressControl('Save ride');
}

/** Stores rides for today, then relaunches the app seven days later. */
function finishWeek(app: RenderedApp, rideCount: number, perRideMin: number) {
  const localDate = app.services.calendar.getToday();
  for (let rideIndex = 0; rideIndex < rideCount; rideIndex++) {
    app.device.rideRepository.insertRide(buildRide({ localDate, secInTarget: perRideMin * 60 }));
  }
  return app.killAndRelaunch({ downtimeSec: WEEK_SEC });
}

/** Each press also asserts the week number and the plan that its label states. */
async function followPlan(initialApp: RenderedApp, weeks: number[][]) {
  let app = initialApp;
  for (const [weekNumber, rideCount, perRideMin] of weeks) {
    await pressControl(new RegExp(`^Week ${weekNumber} of 12, 0 of ${rideCount} rides`));
    await pressControl(`Set goal to ${perRideMin} min`);
    app = await finishWeek(app, rideCount, perRideMin);
  }
  return app;
}

test('completes twelve weeks in thirteen with week 5 repeated, and keeps every result', async () => {
  let app = await renderApp(await createConfiguredDevice());
  await pressControl(/^12-week program/);
  await pressControl('Start today');
  await pressControl('Back');
  await recordTenMinutesInZone(app);
  await pressControl('Home', 'tab');
  expect(screen.getByLabelText('Week 1 of 12, 1 of 3 rides · 13 May – 19 May')).toBeVisible();
  app = await finishWeek(app, 2, 10);
  app = await followPlan(app, WEEKS_BEFORE_REPEAT);

  await pressControl(/^Week 5 of 12/);
  await pressControl('Repeat a week');
  await pressControl('Repeat week 5');
  app = await finishWeek(app, 1, 18);
  app = await followPlan(app, WEEKS_AFTER_REPEAT);

  await pressControl(/^Program complete/);
  expect(screen.getByText('48 rides')).toBeVisible();
  expect(screen.getByLabelText('In your zone, 1079 min')).toBeVisible();
  for (const expectedLabel of [
    'Week 1, 13 May – 19 May, 3 of 3 rides · 30 of 30 min',
    'Extra week, 10 Jun – 16 Jun, 1 ride · 18 min',
    'Week 5, 17 Jun – 23 Jun, 4 of 4 rides · 72 of 72 min',
    'Week 12, 5 Aug – 11 Aug, 5 of 5 rides · 150 of 150 min',
  ]) {
    expect(screen.getByLabelText(expectedLabel)).toBeVisible();
  }

  await pressControl('See my report');
  await pressControl('Share PDF');
  expect(app.device.fileSharing.sharedFiles).toMatchObject([
    { name: 'progress-report-20270812.pdf' },
  ]);
});
