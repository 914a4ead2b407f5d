import { createScreenWakeLock } from './screenWakeLock';

/** As on Android: the flag belongs to the activity, and is set only for the first tag. */
function createFixture() {
  const tags = new Set();
  const phone = { activity: { keepsScreenOn: false } };
  const wakeLock = createScreenWakeLock({
    async activateKeepAwakeAsync(tag) {
      if (tags.size === 0) phone.activity.keepsScreenOn = true;
      tags.add(tag);
    },
    async deactivateKeepAwake(tag) {
      if (!phone.activity) throw new Error('The current activity is no longer available');
      if (tags.delete(tag)) phone.activity.keepsScreenOn = false;
    },
  });
  return { phone, wakeLock };
}

test('keeps the screen of a recreated activity on', async () => {
  const { phone, wakeLock } = createFixture();
  await wakeLock.acquireLock();
  phone.activity = { keepsScreenOn: false };

  await wakeLock.acquireLock();

  expect(phone.activity.keepsScreenOn).toBe(true);
});

test('releases a lock whose acquisition is still pending', async () => {
  const { phone, wakeLock } = createFixture();

  await Promise.all([wakeLock.acquireLock(), wakeLock.releaseLock()]);

  expect(phone.activity.keepsScreenOn).toBe(false);
});

test('resolves a release after the activity is destroyed', async () => {
  const { phone, wakeLock } = createFixture();
  phone.activity = null;

  await expect(wakeLock.releaseLock()).resolves.toBeUndefined();
});
