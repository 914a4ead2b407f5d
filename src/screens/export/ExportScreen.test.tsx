import { fireEvent, screen } from '@testing-library/react-native';
import { buildRide } from '../../../test/builders';
import { openPath, pickDate, pressControl, renderApp, settleUi } from '../../../test/renderApp';
import { createConfiguredDevice, type TestDevice } from '../../../test/testDevice';

const RIDE_DATES = ['2026-11-01', '2027-05-02', '2027-05-03', '2027-05-05', '2027-05-06'];

async function openExport() {
  const rides = RIDE_DATES.map((localDate) => buildRide({ localDate }));
  const { device } = await renderApp(await createConfiguredDevice({ rides }));
  await openPath('/export');
  return device;
}

async function chooseDates(startDate: string, endDate: string) {
  await pressControl('Choose dates', 'radio');
  await pickDate('From', startDate);
  // iOS's calendar stays open until its field is pressed again.
  for (const field of screen.queryAllByRole('button', { expanded: true })) fireEvent.press(field);
  await pickDate('To', endDate);
}

function listExportedDates({ fileSharing }: TestDevice) {
  return String(fileSharing.sharedFiles[0].content).match(/^\d{4}-\d\d-\d\d/gm);
}

test('exports every ride by default, oldest first', async () => {
  const device = await openExport();

  await pressControl('Share file');

  expect(listExportedDates(device)).toEqual(RIDE_DATES);
});

test('includes both ends of a date range', async () => {
  const device = await openExport();
  await chooseDates('2027-05-03', '2027-05-05');

  await pressControl('Share file');

  expect(listExportedDates(device)).toEqual(['2027-05-03', '2027-05-05']);
});

test('shows a message instead of sharing a file for an empty range', async () => {
  const device = await openExport();
  await chooseDates('2027-05-04', '2027-05-04');

  await pressControl('Share file');

  expect(screen.getByText(/no rides on these dates/)).toBeVisible();
  expect(device.fileSharing.cachedFiles.size).toBe(0);
});

test('shows an error for an end date before the start date', async () => {
  await openExport();

  await chooseDates('2027-05-05', '2027-05-02');

  expect(screen.getByText('Choose the From date or a later one.')).toBeVisible();
});

test('shows a failed write', async () => {
  const device = await openExport();
  device.fileSharing.isFailing = true;

  await pressControl('Share file');

  expect(screen.getByText(/couldn’t share the file/)).toBeVisible();
});

test('shares one file on a double tap', async () => {
  const device = await openExport();
  const button = screen.getByRole('button', { name: 'Share file' });

  fireEvent.press(button);
  fireEvent.press(button);
  await settleUi();

  expect(device.fileSharing.sharedFiles).toHaveLength(1);
});
