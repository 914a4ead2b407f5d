import { screen } from '@testing-library/react-native';
import { fillField, openPath, pickDate, pressControl, renderApp } from '../../../test/renderApp';
import { createTestDevice } from '../../../test/testDevice';

async function openRiderStep(birthYear = '1967') {
  const app = await renderApp(await createTestDevice());
  await pressControl('I understand');
  await fillField('Birth year', birthYear);
  return app;
}

async function openZonesStep() {
  const app = await openRiderStep();
  await pressControl('Continue');
  return app;
}

async function openGoalStep() {
  const app = await openZonesStep();
  await pressControl('Continue');
  return app;
}

test('saves the defaults when only birthYear is entered', async () => {
  const app = await openGoalStep();

  await pressControl('Finish setup');

  expect(app.services.riderProfile.getProfile()).toMatchObject({
    birthYear: 1967,
    zoneMethod: 'age',
    targetZone: 2,
    dailyGoalMin: 20,
    programStart: null,
    disclaimerAccepted: true,
  });
});

test('opens Home after the last step', async () => {
  await openGoalStep();

  await pressControl('Finish setup');

  expect(screen.getByRole('button', { name: 'Start ride' })).toBeVisible();
});

test("takes the units from the phone's region", async () => {
  const app = await openGoalStep();
  app.device.systemSettings.locale.regionCode = 'US';

  await pressControl('Finish setup');

  expect(app.services.riderProfile.getProfile().units).toBe('mi');
});

test('saves the selected programStart', async () => {
  const app = await openGoalStep();
  await pressControl(/^12-week program/, 'switch');
  await pickDate('Start date', '2027-05-17');

  await pressControl('Finish setup');

  expect(app.services.riderProfile.getProfile().programStart).toBe('2027-05-17');
});

test('saves edited zone bounds', async () => {
  await openZonesStep();
  await pressControl('My own', 'radio');
  await fillField('Zone 2 starts', '95');

  await pressControl('Continue');
  await pressControl('Finish setup');

  expect(screen.getByText('Zone 2 · Easy · 95–116 bpm')).toBeVisible();
});

test('previews the target band of a typed maxHrOverride', async () => {
  await openRiderStep();
  await pressControl('Add max or resting heart rate');

  await fillField('Maximum heart rate', '180 bpm');

  expect(screen.getByText('108–126 bpm')).toBeVisible();
});

test('returns to Welcome from a link to a later step', async () => {
  await renderApp(await createTestDevice());

  await openPath('/setup/goal');

  expect(screen.getByRole('button', { name: 'I understand' })).toBeVisible();
});

describe('errors', () => {
  test('shows no error before the first submit', async () => {
    await openRiderStep('62');

    expect(screen.queryByText(/^Enter the full year/)).toBeNull();
  });

  test('shows the error of an invalid field on submit', async () => {
    await openRiderStep('62');

    await pressControl('Continue');

    expect(screen.getByText(/^Enter the full year/)).toBeVisible();
  });

  test('validates the upper limit again after birthYear changes', async () => {
    await openZonesStep();
    await pressControl('Add an upper limit');
    await fillField('Upper limit', '120');
    await pressControl('Back');
    await fillField('Birth year', '1987');

    await pressControl('Continue');
    await pressControl('Continue');

    expect(screen.getByText(/^Your zone goes up to 126 bpm/)).toBeVisible();
  });

  test('completes setup on a retry after a failed write', async () => {
    const app = await openGoalStep();
    await fillField('Minutes a day', '25');
    app.device.setDiskFull(true);
    await pressControl('Finish setup');
    app.device.setDiskFull(false);

    await pressControl('Finish setup');

    expect(app.services.riderProfile.getProfile().dailyGoalMin).toBe(25);
  });
});

describe('back navigation', () => {
  test('keeps the input of step 1', async () => {
    await openRiderStep('196');

    await pressControl('Back');
    await pressControl('I understand');

    expect(screen.getByLabelText('Birth year')).toHaveDisplayValue('196');
  });

  test('keeps the input of step 2', async () => {
    await openZonesStep();
    await pressControl('My own', 'radio');
    await fillField('Zone 2 starts', '9');

    await pressControl('Back');
    await pressControl('Continue');

    expect(screen.getByLabelText('Zone 2 starts')).toHaveDisplayValue('9');
  });

  test('keeps the input of step 3', async () => {
    await openGoalStep();
    await pressControl(/^30 minutes/, 'radio');

    await pressControl('Back');
    await pressControl('Continue');

    expect(screen.getByLabelText('Minutes a day')).toHaveDisplayValue('30');
  });
});
