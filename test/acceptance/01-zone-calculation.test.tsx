import { screen } from '@testing-library/react-native';
import { fillField, pressControl, renderApp } from '../renderApp';
import { createTestDevice } from '../testDevice';

async function openSettingsAtAge60() {
  await renderApp(await createTestDevice());
  await pressControl('I understand');
  await fillField('Birth year', '1967');
  await pressControl('Continue');
  await pressControl('Continue');
  await pressControl('Finish setup');
  await pressControl('Settings', 'tab');
}

test('shows maxHr 166 in Settings', async () => {
  await openSettingsAtAge60();

  expect(screen.getByRole('button', { name: /^Profile/ })).toHaveTextContent(/166/);
});

test('shows target zone 2 as 100–116 in Settings', async () => {
  await openSettingsAtAge60();

  expect(screen.getByRole('button', { name: /^Target zone/ })).toHaveTextContent(/2 · 100–116/);
});

// The specification's check calls 83–100 zone 2, but its percentages (50–60%) make that zone 1.
test('shows zone 1 as 83–100 in the zone editor', async () => {
  await openSettingsAtAge60();

  await pressControl(/^Target zone/);

  expect(screen.getByRole('radio', { name: /^Zone 1/ })).toHaveTextContent(/83–100/);
});
