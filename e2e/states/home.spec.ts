import { buildRide } from '../../test/builders';
import { defineScreenState } from '../screenState';

defineScreenState('home--no-sensor', async (app) => {
  await app.launchConfigured({ sensor: null });
  await app.expectText('No sensor');
});

defineScreenState('home--connecting', async (app) => {
  await app.launchConfigured({ historyWeekCount: 1 });
  await app.expectText('Connecting…');
});

defineScreenState('home--connected', async (app) => {
  await app.launchConfigured({
    profile: { programStart: '2027-04-12' },
    historyWeekCount: 5,
    rides: [{ ride: buildRide({ secInTarget: 850 }) }],
  });
  await app.sendBpm(72, 2);
  await app.expectText('72 bpm');
});

defineScreenState('home--not-found', async (app) => {
  await app.launchConfigured({ historyWeekCount: 1 });
  await app.runInApp(({ ports }) => (ports.strapSource.connectionMode = 'fail'));
  await app.advanceTime(1);
  await app.expectText('Not found');
});

defineScreenState('home--low-battery', async (app) => {
  await app.launchConfigured({ historyWeekCount: 1 });
  await app.runInApp(({ ports }) => (ports.strapSource.batteryPercent = 10));
  await app.sendBpm(72, 2);
  await app.expectText(/battery is at 10%/);
});

defineScreenState('home--goal-met', async (app) => {
  await app.launchConfigured({
    historyWeekCount: 1,
    rides: [{ ride: buildRide({ secInTarget: 1565 }) }],
  });
  await app.sendBpm(78, 2);
  await app.expectText('Goal reached. Well done!');
});
