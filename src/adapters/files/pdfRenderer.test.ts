import { createFileSystemStub } from '../../../test/stubs/fileSystem';
import { createPdfRenderer } from './pdfRenderer';

async function renderA4Report() {
  const fileSystem = createFileSystemStub();
  const printToFileAsync = jest.fn(async ({ html }) => {
    const uri = `${fileSystem.Paths.cache.uri}/Print/0b1c.pdf`;
    fileSystem.files.set(uri, html);
    return { uri };
  });
  const uri = await createPdfRenderer(fileSystem, { printToFileAsync }).renderPdf({
    fileName: 'report.pdf',
    html: '<p>Report</p>',
    pageSize: { widthPt: 595.28, heightPt: 841.89 },
  });
  return { fileSystem, printToFileAsync, uri };
}

test('leaves one file, named fileName', async () => {
  const { fileSystem, uri } = await renderA4Report();

  expect(uri).toBe('file:///app%20data/cache/transfer/report.pdf');
  expect([...fileSystem.files.keys()]).toEqual([uri]);
});

test('renders at an integer page size, independent of the system font size', async () => {
  const { printToFileAsync } = await renderA4Report();

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Report</p>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});
