import type { AppDriver } from '../appDriver';
import { defineScreenState } from '../screenState';

async function openTalkTest(app: AppDriver) {
  await app.launchConfigured({ profile: { takesHrMedication: true } });
  await app.startRide();
  await app.sendBpm(88, 420);
  await app.endRide();
  await app.expectText('Could you talk comfortably?');
}

defineScreenState('talk-test--question', openTalkTest);

defineScreenState('talk-test--offer', async (app) => {
  await openTalkTest(app);
  await app.pressControl('Yes, easily');
  await app.expectText('Make 80–96 bpm your zone?');
});

defineScreenState('talk-test--accepted', async (app) => {
  await openTalkTest(app);
  await app.pressControl('Yes, easily');
  await app.pressControl('Use this range');
  await app.expectText('Your zone is now 80–96 bpm');
});

defineScreenState('talk-test--breathless', async (app) => {
  await openTalkTest(app);
  await app.pressControl('Not really');
  await app.expectText('Take it easier next time');
});
