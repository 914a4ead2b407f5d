import { expect } from '@playwright/test';
import type { WatchStatus } from '../../src/domain/sensor';
import type { AppDriver } from '../appDriver';
import { defineScreenState } from '../screenState';

async function openWatchSetup(app: AppDriver, status: Partial<WatchStatus> = {}) {
  await app.launchConfigured({ sensor: null, path: '/sensors?next=ride' });
  await app.runInApp(({ ports }, value) => ports.watch.connection.setStatus(value), status);
  await app.pressControl(/^Watch/);
  await app.expectText('Other watches');
}

async function expectCurrentStep(app: AppDriver, stepNumber: number) {
  await expect(app.page.getByLabel(`Step ${stepNumber}, do this now`)).toBeVisible();
}

defineScreenState('watch-setup--not-paired', async (app) => {
  await openWatchSetup(app, { isPaired: false });
  await app.expectText(/^No Apple Watch is paired/);
});

defineScreenState('watch-setup--not-installed', async (app) => {
  await openWatchSetup(app, { isAppInstalled: false });
  await expectCurrentStep(app, 1);
});

defineScreenState('watch-setup--not-open', async (app) => {
  await openWatchSetup(app, { isReachable: false });
  await expectCurrentStep(app, 2);
});

defineScreenState('watch-setup--waiting', async (app) => {
  await openWatchSetup(app);
  await expectCurrentStep(app, 3);
});

defineScreenState('watch-setup--timed-out', async (app) => {
  await openWatchSetup(app);
  await app.advanceTime(30);
  await app.expectText(/^No heart rate yet/);
});

defineScreenState('watch-setup--receiving', async (app) => {
  await openWatchSetup(app);
  await app.pressControl('Open the watch app');
  await app.runInApp(({ ports }) => ports.watch.source.setBpm(112));
  await app.advanceTime(1);
  await app.expectText('Receiving 112 bpm');
});

defineScreenState('watch-broadcast--brands', async (app) => {
  await app.launchConfigured({ platform: 'android', path: '/watch-broadcast' });
  await app.expectText('Use your watch');
});

defineScreenState('watch-broadcast--steps', async (app) => {
  await app.launchConfigured({ path: '/watch-broadcast' });
  await app.pressControl(/^Garmin/);
  await app.expectText('Hold the Menu button.');
});
