import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../../../test/renderApp';
import { createTestDevice } from '../../../test/testDevice';

test('shows the wellness note on first launch', async () => {
  await renderApp(await createTestDevice());

  expect(screen.getByText(/not a medical device.*talk to your doctor first/)).toBeVisible();
});

test('opens the health note before setup', async () => {
  await renderApp(await createTestDevice());

  await pressControl('Full health note');

  expect(screen.getByText('Chest pain or pressure')).toBeVisible();
});
