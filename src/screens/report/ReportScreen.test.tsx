import { screen } from '@testing-library/react-native';
import { buildRide } from '../../../test/builders';
import { openPath, pressControl, renderApp } from '../../../test/renderApp';
import { createConfiguredDevice } from '../../../test/testDevice';

async function renderReport(rides = [buildRide()]) {
  const app = await renderApp(await createConfiguredDevice({ rides }));
  await openPath('/report');
  return app;
}

test('shows the empty state when every ride is older than twelve weeks', async () => {
  await renderReport([buildRide({ localDate: '2027-02-14' })]);

  expect(screen.getByText('No rides in the last 12 weeks')).toBeVisible();
});

test("previews each week's figures", async () => {
  await renderReport();

  expect(
    screen.getByLabelText(
      '10 May – 13 May, 20 minutes in zone, 1 ride · average 108, highest 128 bpm',
    ),
  ).toBeVisible();
});

test("omits a ride's note from the PDF", async () => {
  const { device } = await renderReport([buildRide({ note: 'River loop' })]);

  await pressControl('Share PDF');

  expect(device.fileSharing.sharedFiles[0].content).not.toContain('River loop');
});

test('ignores a press while the PDF is rendering', async () => {
  const { device } = await renderReport();
  const renderPdf = jest
    .spyOn(device.pdfRenderer, 'renderPdf')
    .mockReturnValue(new Promise(() => {}));
  await pressControl('Share PDF');

  await pressControl('Making your PDF…');

  expect(renderPdf).toHaveBeenCalledTimes(1);
});

test('shows a failed write', async () => {
  const { device } = await renderReport();
  device.fileSharing.isFailing = true;

  await pressControl('Share PDF');

  expect(screen.getByText(/couldn’t make the PDF/)).toBeVisible();
});

test('clears the failure when a retry succeeds', async () => {
  const { device } = await renderReport();
  device.fileSharing.isFailing = true;
  await pressControl('Share PDF');
  device.fileSharing.isFailing = false;

  await pressControl('Share PDF');

  expect(screen.queryByText(/couldn’t make the PDF/)).toBeNull();
});
