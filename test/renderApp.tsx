import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { TextInput } from 'react-native';
import { App } from '../src/App';
import type { DatePickerProps } from '../src/domain/datePicker';
import { createServices } from '../src/services/createServices';
import type { TestDevice } from './testDevice';

/** Longer than every navigation transition and animation. */
const UI_SETTLE_MS = 1000;

function FakeDatePicker({ value, onSelect }: DatePickerProps) {
  return <TextInput aria-label="Date" value={value} onChangeText={onSelect} />;
}

export const TEST_APP_PROPS = { routes: getMockContext('src/app'), DatePicker: FakeDatePicker };

export function installFakeTimers() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
}

/** Lets promises and UI timers finish. The device's clock does not move. */
export async function settleUi() {
  await act(() => jest.advanceTimersByTimeAsync(UI_SETTLE_MS));
}

/** Launches the whole app on `device`. Query it with Testing Library's `screen`. */
export async function renderApp(device: TestDevice) {
  installFakeTimers();
  const services = createServices(device);
  render(<App services={services} {...TEST_APP_PROPS} />);
  await settleUi();

  async function advanceTime(durationSec: number) {
    await act(() => device.advanceTime(durationSec));
    await settleUi();
  }

  return {
    device,
    services,
    advanceTime,

    async sendBpm(bpm: number | null, durationSec: number) {
      device.strapSource.setBpm(bpm);
      await advanceTime(durationSec);
    },

    async killAndRelaunch(options?: { downtimeSec: number }) {
      const restartedDevice = await device.killProcess(options);
      screen.unmount();
      return renderApp(restartedDevice);
    },
  };
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

/** Of several matches, presses the last, which is the one in an open dialog. */
export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'switch' = 'button',
) {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await settleUi();
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleUi();
}

export async function pickDate(fieldLabel: string, date: string) {
  await pressControl(new RegExp(`^${fieldLabel}, `));
  await fillField('Date', date);
}

export async function openPath(path: string) {
  act(() => router.navigate(path));
  await settleUi();
}
