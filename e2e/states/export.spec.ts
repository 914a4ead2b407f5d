import { buildRide } from '../../test/builders';
import { defineScreenState } from '../screenState';

defineScreenState('export--all', async (app) => {
  await app.launchConfigured({ path: '/export', historyWeekCount: 12 });
  await app.expectText('48 rides');
});

defineScreenState('export--range', async (app) => {
  await app.launchConfigured({ path: '/export', historyWeekCount: 12 });
  await app.pressControl('Choose dates', 'radio');
  await app.expectText('17 rides');
});

defineScreenState('export--empty-range', async (app) => {
  const ride = buildRide({ localDate: '2027-02-20' });
  await app.launchConfigured({ path: '/export', rides: [{ ride }] });
  await app.pressControl('Choose dates', 'radio');
  await app.expectText(/no rides on these dates/);
});

defineScreenState('export--failure', async (app) => {
  await app.launchConfigured({ path: '/export', historyWeekCount: 1 });
  await app.runInApp(({ ports }) => (ports.fileSharing.isFailing = true));
  await app.pressControl('Share file');
  await app.expectText(/couldn’t share the file/);
});

defineScreenState('export--reversed-range', async (app) => {
  await app.launchConfigured({ path: '/export', historyWeekCount: 1 });
  await app.pressControl('Choose dates', 'radio');
  await app.pickDate('To', '2027-04-01');
  await app.expectText('Choose the From date or a later one.');
});
