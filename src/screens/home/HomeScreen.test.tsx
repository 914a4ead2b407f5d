import { screen } from '@testing-library/react-native';
import { buildRide } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { createConfiguredDevice } from '../../../test/testDevice';

test("sums today's rides against the daily goal", async () => {
  const rides = [
    buildRide({ secInTarget: 300 }),
    buildRide({ secInTarget: 550 }),
    buildRide({ localDate: '2027-05-12' }),
  ];

  await renderApp(await createConfiguredDevice({ rides }));

  expect(screen.getByLabelText('14 of 20 minutes in your zone today')).toBeVisible();
});

test('resets the daily total at midnight', async () => {
  const epochMs = Date.parse('2027-05-13T23:59:58Z');
  const app = await renderApp(await createConfiguredDevice({ epochMs, rides: [buildRide()] }));

  await app.advanceTime(2);

  expect(screen.getByLabelText('0 of 20 minutes in your zone today')).toBeVisible();
});

test('keeps a past day met after the goal is raised', async () => {
  const rides = [buildRide({ localDate: '2027-05-12', dailyGoalMin: 20, secInTarget: 1200 })];

  await renderApp(await createConfiguredDevice({ rides, profile: { dailyGoalMin: 45 } }));

  expect(screen.getByLabelText(/^Wednesday.*goal reached$/)).toBeVisible();
});

test('shows the live bpm of the connected sensor', async () => {
  const app = await renderApp(await createConfiguredDevice());

  await app.sendBpm(72, 1);

  expect(screen.getByRole('button', { name: 'Polar H10, 72 bpm' })).toBeVisible();
});

test('warns at a batteryPercent of 20', async () => {
  const app = await renderApp(await createConfiguredDevice());
  app.device.strapSource.batteryPercent = 20;

  await app.advanceTime(1);

  expect(screen.getByText(/battery is at 20%/)).toBeVisible();
});
