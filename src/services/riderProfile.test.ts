import { createConfiguredDevice } from '../../test/testDevice';
import { createPersonalTarget } from '../domain/personalRange';
import { createServices } from './createServices';

test('keeps an update after a restart', async () => {
  const device = await createConfiguredDevice();
  createServices(device).riderProfile.updateProfile({ dailyGoalMin: 35 });

  const { riderProfile } = createServices(await device.killProcess());

  expect(riderProfile.getProfile().dailyGoalMin).toBe(35);
});

test('leaves the profile unchanged when the write fails', async () => {
  const device = await createConfiguredDevice();
  const { riderProfile } = createServices(device);
  device.setDiskFull(true);

  expect(() => riderProfile.updateProfile({ dailyGoalMin: 35 })).toThrow();
  expect(riderProfile.getProfile().dailyGoalMin).toBe(20);
});

test.each([
  ['upperLimitBpm', { upperLimitBpm: 115 }],
  ['birthYear', { birthYear: 1987 }],
  ['maxHrOverride', { maxHrOverride: 180 }],
  ['targetZone', { targetZone: 3 }],
  ['customZoneBands', createPersonalTarget({ lowBpm: 100, highBpm: 121 }, 'doctor')],
])('rejects a change of %s that leaves the limit under the target', async (_fieldName, changes) => {
  const device = await createConfiguredDevice({ profile: { upperLimitBpm: 120 } });
  const { riderProfile } = createServices(device);

  expect(() => riderProfile.updateProfile(changes)).toThrow(/^upperLimitBpm must be at least/);
});
