import { fireEvent, screen } from '@testing-library/react-native';
import { pressControl, renderApp, settleUi, type RenderedApp } from './renderApp';
import { createConfiguredDevice, type ConfiguredDeviceOptions } from './testDevice';

/** Launches a configured app and presses "Start ride", before the strap has sent a reading. */
export async function renderRide(options?: ConfiguredDeviceOptions) {
  const app = await renderApp(await createConfiguredDevice(options));
  await pressControl('Start ride');
  return app;
}

/** Holds "Hold to end" for 2 s. */
export async function endRide() {
  fireEvent(screen.getByRole('button', { name: 'Hold to end' }), 'pressIn');
  await settleUi();
  await settleUi();
}

export function listCueKinds({ device }: RenderedApp) {
  return device.audioOutput.playedCues.map((cue) => cue.kind);
}
