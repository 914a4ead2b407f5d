import { buildRide } from '../../test/builders';
import { buildPlannedRides, TEST_PROGRAM_START } from '../../test/programBuilders';
import { defineScreenState } from '../screenState';

const FOUR_WEEKS_OF_RIDES = buildPlannedRides(4).map((ride) => ({ ride }));

const FUTURE_START = { profile: { programStart: '2027-05-17' } };

const IN_WEEK_5 = {
  profile: { programStart: TEST_PROGRAM_START },
  rides: [
    ...FOUR_WEEKS_OF_RIDES,
    { ride: buildRide({ localDate: '2027-05-10', secInTarget: 1265 }) },
    { ride: buildRide({ localDate: '2027-05-12', secInTarget: 1210 }) },
  ],
};

const BEHIND_IN_WEEK_5 = { ...IN_WEEK_5, epochMs: Date.parse('2027-05-16T09:00:00Z') };

const AFTER_BREAK = {
  profile: { programStart: TEST_PROGRAM_START },
  rides: [...FOUR_WEEKS_OF_RIDES, { ride: buildRide({ localDate: '2027-05-10' }) }],
  epochMs: Date.parse('2027-06-01T09:00:00Z'),
};

const COMPLETE = {
  profile: { programStart: '2027-02-15', dailyGoalMin: 30 },
  rides: buildPlannedRides(12, '2027-02-15').map((ride) => ({ ride })),
};

defineScreenState('home--no-program', async (app) => {
  await app.launchConfigured({ historyWeekCount: 1 });
  await app.expectText('12-week program');
});

defineScreenState('home--program-future-start', async (app) => {
  await app.launchConfigured(FUTURE_START);
  await app.expectText('Starts in 4 days');
});

defineScreenState('home--program-week', async (app) => {
  await app.launchConfigured(IN_WEEK_5);
  await app.expectText('Week 5 of 12');
});

defineScreenState('home--program-after-break', async (app) => {
  await app.launchConfigured(AFTER_BREAK);
  await app.expectText('Been away? Pick up at week 5');
});

defineScreenState('home--program-complete', async (app) => {
  await app.launchConfigured(COMPLETE);
  await app.expectText('Program complete');
});

defineScreenState('program--not-started', async (app) => {
  await app.launchConfigured({ path: '/program' });
  await app.expectText('Start today');
});

defineScreenState('program--save-failure', async (app) => {
  await app.launchConfigured({ path: '/program' });
  await app.expectText('Start today');
  await app.runInApp((environment) => environment.setDiskFull(true));
  await app.pressControl('Start today');
  await app.expectText(/couldn’t save/);
});

defineScreenState('program--start-date', async (app) => {
  await app.launchConfigured({ path: '/program-start' });
  await app.pickDate('Start date', '2027-05-17');
  await app.expectText(/^Start on /);
});

defineScreenState('program--future-start', async (app) => {
  await app.launchConfigured({ ...FUTURE_START, path: '/program' });
  await app.expectText('Start today instead');
});

defineScreenState('program--current-week', async (app) => {
  await app.launchConfigured({ ...IN_WEEK_5, path: '/program' });
  await app.expectText('2 rides to go, with 4 days left.');
});

defineScreenState('program--goal-adopted', async (app) => {
  await app.launchConfigured({ ...IN_WEEK_5, path: '/program' });
  await app.pressControl('Set goal to 18 min');
  await app.expectText(/matches the plan/);
});

defineScreenState('program--medication', async (app) => {
  await app.launchConfigured({
    path: '/program',
    profile: { programStart: '2027-05-07', takesHrMedication: true },
    rides: ['2027-05-07', '2027-05-09', '2027-05-12'].map((localDate) => ({
      ride: buildRide({ localDate, secInTarget: 130 }),
    })),
  });
  await app.expectText('That’s week 1 done. Enjoy your rest!');
});

defineScreenState('program--behind', async (app) => {
  await app.launchConfigured({ ...BEHIND_IN_WEEK_5, path: '/program' });
  await app.expectText('Repeat week 5');
});

defineScreenState('program--repeating', async (app) => {
  await app.launchConfigured({ ...BEHIND_IN_WEEK_5, path: '/program' });
  await app.pressControl('Repeat week 5');
  await app.expectText('Don’t repeat');
});

defineScreenState('program--after-break', async (app) => {
  await app.launchConfigured({ ...AFTER_BREAK, path: '/program' });
  await app.expectText('Pick up at week 5');
});

defineScreenState('program--repeat-choice', async (app) => {
  await app.launchConfigured({ ...AFTER_BREAK, path: '/program-repeat' });
  await app.expectText('Repeat week 5');
});

defineScreenState('program--resumed', async (app) => {
  await app.launchConfigured({ ...AFTER_BREAK, path: '/program' });
  await app.pressControl('Pick up at week 5');
  await app.pressControl('Repeat week 5');
  await app.expectText('Week 5 of 12');
});

defineScreenState('program--start-over', async (app) => {
  await app.launchConfigured({ ...IN_WEEK_5, path: '/program-start' });
  await app.expectText('Start over');
});

defineScreenState('program--leave-confirmation', async (app) => {
  await app.launchConfigured({ ...IN_WEEK_5, path: '/program' });
  await app.pressControl('Leave the program');
  await app.expectText('Leave the program?');
});

defineScreenState('program--complete', async (app) => {
  await app.launchConfigured({ ...COMPLETE, path: '/program' });
  await app.expectText('47 rides');
});

defineScreenState('program--complete-without-rides', async (app) => {
  await app.launchConfigured({ profile: COMPLETE.profile, path: '/program' });
  await app.expectText('Pick up at week 1');
});
