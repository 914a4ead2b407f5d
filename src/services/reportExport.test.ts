import { buildTestReport } from '../../test/reportBuilders';
import { createTestDevice, type TestDevice } from '../../test/testDevice';
import { createServices } from './createServices';

function shareReport(device: TestDevice) {
  return createServices(device).reportExport.shareReport(buildTestReport());
}

test("shares a PDF named after today's date", async () => {
  const device = await createTestDevice();

  await shareReport(device);

  expect(device.fileSharing.sharedFiles).toMatchObject([
    { name: 'progress-report-20270513.pdf', format: 'pdf' },
  ]);
});

test.each([
  ['US', 612, 792],
  ['CA', 612, 792],
  ['GB', 595, 842],
  [null, 595, 842],
])('renders regionCode %s at %i × %i pt', async (regionCode, widthPt, heightPt) => {
  const device = await createTestDevice();
  device.systemSettings.locale.regionCode = regionCode;
  const renderPdf = jest.spyOn(device.pdfRenderer, 'renderPdf');

  await shareReport(device);

  expect(renderPdf.mock.lastCall[0].pageSize).toEqual({ widthPt, heightPt });
});
