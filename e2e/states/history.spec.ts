import { buildRide } from '../../test/builders';
import { defineScreenState } from '../screenState';

defineScreenState('history--empty', async (app) => {
  await app.launchConfigured({ path: '/history' });
  await app.expectText('No rides yet — start your first ride');
});

defineScreenState('history--day', async (app) => {
  const epochMs = Date.parse('2027-05-16T17:00:00Z');
  await app.launchConfigured({ path: '/history', historyWeekCount: 7, epochMs });
  await app.expectText('10 May – 16 May');
});

defineScreenState('history--week', async (app) => {
  await app.launchConfigured({ path: '/history', historyWeekCount: 12 });
  await app.pressControl('Week', 'radio');
  await app.expectText('22 Mar – 16 May');
});

defineScreenState('history--touched-charts', async (app) => {
  await app.launchConfigured({ path: '/history', historyWeekCount: 12 });
  await app.pressControl(/^26 Apr – 2 May: /);
  await app.pressControl(/^Wednesday,? 12 May: /);
  await app.expectText('min in zone 26 Apr – 2 May');
});

defineScreenState('history--period-without-rides', async (app) => {
  const ride = buildRide({
    localDate: '2027-04-28',
    healthSyncState: 'failed',
    healthSyncError: 'denied',
  });
  await app.launchConfigured({ path: '/history', rides: [{ ride }] });
  await app.expectText('No rides');
});

defineScreenState('history--years-of-rides', async (app) => {
  const epochMs = Date.parse('2027-01-05T09:00:00Z');
  await app.launchConfigured({ path: '/history', historyWeekCount: 156, epochMs });
  await app.expectText('4 Jan – 10 Jan');
  await app.page.getByText('26 Dec 2026').hover();
  await app.expectText('26 Dec 2026');
});
