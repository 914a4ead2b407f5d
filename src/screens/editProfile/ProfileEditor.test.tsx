import { screen } from '@testing-library/react-native';
import { fillField, openPath, pressControl, renderApp } from '../../../test/renderApp';
import { createConfiguredDevice } from '../../../test/testDevice';
import { createPersonalTarget } from '../../domain/personalRange';

const DOCTOR_TARGET = createPersonalTarget({ lowBpm: 90, highBpm: 110 }, 'doctor');

/** The editor opens over Home, which shows the target band and the goal once it closes. */
async function openEditor(path, profile = {}) {
  const app = await renderApp(await createConfiguredDevice({ profile }));
  await openPath(path);
  return app;
}

describe('saving', () => {
  test('recalculates the target band from a new birthYear', async () => {
    await openEditor('/edit-profile');
    await fillField('Birth year', '1987');

    await pressControl('Save');

    expect(screen.getByText('Zone 2 · Easy · 108–126 bpm')).toBeVisible();
  });

  test('saves a new targetZone', async () => {
    await openEditor('/edit-zones');
    await pressControl(/^Zone 1/, 'radio');

    await pressControl('Save');

    expect(screen.getByText('Zone 1 · Very easy · 83–100 bpm')).toBeVisible();
  });

  test("replaces a doctor's range with age-based zones", async () => {
    await openEditor('/edit-zones', DOCTOR_TARGET);
    await pressControl('By age', 'radio');

    await pressControl('Save');

    expect(screen.getByText('Zone 2 · Easy · 100–116 bpm')).toBeVisible();
  });

  test('removes upperLimitBpm when its field is cleared', async () => {
    const app = await openEditor('/edit-zones', { upperLimitBpm: 130 });
    await fillField('Upper limit', '');

    await pressControl('Save');

    expect(app.services.riderProfile.getProfile().upperLimitBpm).toBeNull();
  });

  test('saves a new dailyGoalMin', async () => {
    await openEditor('/edit-goal');
    await fillField('Minutes a day', '45');

    await pressControl('Save');

    expect(screen.getByLabelText('0 of 45 minutes in your zone today')).toBeVisible();
  });

  test('reports a failed write', async () => {
    const app = await openEditor('/edit-goal');
    app.device.setDiskFull(true);

    await pressControl('Save');

    expect(screen.getByText(/^We couldn’t save/)).toBeVisible();
  });
});

describe('messages', () => {
  test('rejects a targetZone above the upper limit', async () => {
    await openEditor('/edit-zones', { upperLimitBpm: 125 });
    await pressControl(/^Zone 3/, 'radio');

    await pressControl('Save');

    expect(screen.getByText(/^Your zone goes up to 133 bpm/)).toBeVisible();
  });

  test("clears the limit's error when a lower zone is selected", async () => {
    await openEditor('/edit-zones', { upperLimitBpm: 125 });
    await pressControl(/^Zone 3/, 'radio');
    await pressControl('Save');

    await pressControl(/^Zone 1/, 'radio');

    expect(screen.queryByText(/^Your zone goes up to/)).toBeNull();
  });

  test('warns when the selected zone starts within 10 bpm of restingHr', async () => {
    await openEditor('/edit-zones', { restingHr: 78 });

    await pressControl(/^Zone 1/, 'radio');

    expect(screen.getByText(/starts at 83 bpm and you rest at 78/)).toBeVisible();
  });
});

describe('leaving', () => {
  test('closes without a confirmation when nothing changed', async () => {
    await openEditor('/edit-zones');
    await pressControl('My own', 'radio');
    await pressControl('By age', 'radio');

    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Start ride' })).toBeVisible();
  });

  test('keeps the input on "Keep editing"', async () => {
    await openEditor('/edit-goal');
    await fillField('Minutes a day', '45');

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Minutes a day')).toHaveDisplayValue('45');
  });

  test('closes without saving on "Discard changes"', async () => {
    await openEditor('/edit-zones');
    await pressControl(/^Zone 1/, 'radio');

    await pressControl('Back');
    await pressControl('Discard changes');

    expect(screen.getByText('Zone 2 · Easy · 100–116 bpm')).toBeVisible();
  });
});
