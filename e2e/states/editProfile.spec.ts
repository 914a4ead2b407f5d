import { expect } from '@playwright/test';
import { defineScreenState } from '../screenState';

defineScreenState('edit-profile--near-resting', async (app) => {
  await app.launchConfigured({ path: '/edit-profile', profile: { restingHr: 78, targetZone: 1 } });
  await app.expectText(/Resting heart rate doesn’t change your zones/);
});

defineScreenState('edit-profile--limit-error', async (app) => {
  await app.launchConfigured({ path: '/edit-profile', profile: { upperLimitBpm: 120 } });
  await app.fillField('Birth year', '1987');
  await app.pressControl('Save');
  await app.expectText(/past your upper limit of 120/);
});

defineScreenState('edit-zones--age-based', async (app) => {
  await app.launchConfigured({ path: '/edit-zones' });
  await app.expectText('100–116');
});

defineScreenState('edit-zones--limit-error', async (app) => {
  await app.launchConfigured({ path: '/edit-zones', profile: { upperLimitBpm: 125 } });
  await app.pressControl(/^Zone 3/, 'radio');
  await app.pressControl('Save');
  await expect(app.page.getByText(/past this limit/)).toBeInViewport({ ratio: 1 });
});

defineScreenState('edit-goal--default', async (app) => {
  await app.launchConfigured({ path: '/edit-goal' });
  await app.expectText('Minutes a day');
});

defineScreenState('edit-goal--unsaved-changes', async (app) => {
  await app.launchConfigured({ path: '/edit-goal' });
  await app.fillField('Minutes a day', '25');
  await app.pressControl('Back');
  await app.expectText('Discard your changes?');
});

defineScreenState('edit-goal--save-failure', async (app) => {
  await app.launchConfigured({ path: '/edit-goal' });
  await app.pressControl(/^30 minutes/, 'radio');
  await app.runInApp((environment) => environment.setDiskFull(true));
  await app.pressControl('Save');
  await app.expectText(/^We couldn’t save/);
});
