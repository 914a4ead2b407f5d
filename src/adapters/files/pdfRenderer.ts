import type * as Print from 'expo-print';
import type { PdfRenderer } from '../../ports/PdfRenderer';
import { prepareTransferFile, type FileSystemClient } from './cacheFiles';

export function createPdfRenderer(
  fileSystem: FileSystemClient,
  print: Pick<typeof Print, 'printToFileAsync'>,
): PdfRenderer {
  return {
    async renderPdf({ fileName, html, pageSize }) {
      const { uri } = await print.printToFileAsync({
        html,
        // Android takes integers.
        width: Math.round(pageSize.widthPt),
        height: Math.round(pageSize.heightPt),
        // Otherwise Android's WebView applies the system font size, which overflows the page.
        textZoom: 100,
      });
      // The library chooses a random name, and the share sheet shows the name.
      const file = prepareTransferFile(fileSystem, fileName);
      await new fileSystem.File(uri).move(file);
      return file.uri;
    },
  };
}
