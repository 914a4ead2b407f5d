import type { AppDriver } from '../appDriver';
import { defineScreenState } from '../screenState';

async function scrollToText(app: AppDriver, text: RegExp) {
  await app.page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await app.expectText(text);
}

defineScreenState('settings--default', async (app) => {
  await app.launchConfigured({ path: '/settings' });
  await app.expectText('Zone 2 · 100–116');
});

defineScreenState('settings--save-failure', async (app) => {
  await app.launchConfigured({ path: '/settings' });
  await app.runInApp((environment) => environment.setDiskFull(true));
  await app.pressControl('Audio cues', 'switch');
  await app.expectText(/couldn’t save that change/);
});

defineScreenState('settings--health-denied', async (app) => {
  await app.launchConfigured({ path: '/settings' });
  await app.runInApp(({ ports }) => (ports.healthStore.result = 'denied'));
  await app.pressControl('Save to Apple Health', 'switch');
  await scrollToText(app, /^Allow this app to save workouts/);
});

defineScreenState('settings--health-unavailable', async (app) => {
  await app.launchConfigured({ path: '/settings' });
  await app.runInApp(({ ports }) => (ports.healthStore.result = 'unavailable'));
  await app.pressControl('Save to Apple Health', 'switch');
  await scrollToText(app, /isn’t available on this phone/);
});

defineScreenState('settings--erase-confirmation', async (app) => {
  await app.launchConfigured({ path: '/settings', historyWeekCount: 6 });
  await app.pressControl('Erase all data');
  await app.expectText('Erase all data?');
});

defineScreenState('settings--erase-failure', async (app) => {
  await app.launchConfigured({ path: '/settings' });
  await app.runInApp((environment) => environment.setDiskFull(true));
  await app.pressControl('Erase all data');
  await app.pressControl('Erase everything');
  await app.expectText(/your data is still here/);
});

defineScreenState('settings--sound', async (app) => {
  await app.launchConfigured({ path: '/edit-sound' });
  await app.expectText('Spoken updates');
});

defineScreenState('settings--sound-off', async (app) => {
  await app.launchConfigured({
    path: '/edit-sound',
    profile: { audioOn: false, audioMode: 'tone' },
  });
  await app.expectText('Turn on audio');
});

defineScreenState('settings--repeat', async (app) => {
  await app.launchConfigured({ path: '/edit-repeat', profile: { cueFrequency: 'reduced' } });
  await app.expectText('60 seconds');
});

defineScreenState('settings--units', async (app) => {
  await app.launchConfigured({ path: '/edit-units' });
  await app.expectText('Miles');
});

defineScreenState('settings--cues', async (app) => {
  await app.launchConfigured({
    path: '/cues',
    profile: { upperLimitBpm: 135, spokenUpdateMin: 5 },
  });
  await app.runInApp(({ ports }) => {
    ports.audioOutput.playCue = () => new Promise(() => {});
  });
  await app.pressControl(/^Too high/);
  await app.expectText('Over your limit');
});

defineScreenState('settings--cue-failure', async (app) => {
  await app.launchConfigured({ path: '/cues', profile: { cueFrequency: 'reduced' } });
  await app.runInApp(({ ports }) => (ports.audioOutput.isFailing = true));
  await app.pressControl(/^Too high/);
  await app.expectText(/didn’t play/);
});

defineScreenState('settings--locked-screen-help', async (app) => {
  await app.launchConfigured({ path: '/locked-screen-help' });
  await app.expectText('Allow location');
});
