import { expect } from '@playwright/test';
import { test } from '../appDriver';

test('shows 10:00 in target and 50% of the goal after 10 min in zone and 5 min high', async ({
  app,
  page,
}) => {
  await app.launchConfigured({ profile: { targetZone: 1, dailyGoalMin: 20 } });
  await app.startRide();
  await app.sendBpm(90, 600);
  await app.sendBpm(120, 300);

  await app.endRide();

  await expect(page.getByLabel('10:00 in your zone')).toBeVisible();
  await app.expectText('50% of today’s 20 minutes');
});
