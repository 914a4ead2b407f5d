import type { FileFormat, FileSharing } from '../../src/ports/FileSharing';
import type { PdfRenderer } from '../../src/ports/PdfRenderer';

export interface FakeFile {
  name: string;
  content: string | Uint8Array;
}

export interface FakeFileSharing extends FileSharing {
  isFailing: boolean;
  /** Keyed by URI. */
  cachedFiles: Map<string, FakeFile>;
  sharedFiles: (FakeFile & { format: FileFormat })[];
  /** Returns the file's URI. */
  addCachedFile(file: FakeFile): string;
}

export function createFakeFileSharing(): FakeFileSharing {
  const sharing: FakeFileSharing = {
    isFailing: false,
    cachedFiles: new Map(),
    sharedFiles: [],
    writeTextFile: async (name, content) => sharing.addCachedFile({ name, content }),

    addCachedFile(file) {
      if (sharing.isFailing) throw new Error(`Simulated write failure of file ${file.name}`);
      const uri = `file:///cache/${file.name}`;
      sharing.cachedFiles.set(uri, file);
      return uri;
    },

    async shareFile(uri, format) {
      const file = sharing.cachedFiles.get(uri);
      if (!file) throw new Error(`No file exists at uri ${uri}`);
      sharing.sharedFiles.push({ ...file, format });
    },

    async deleteCachedFile(uri) {
      sharing.cachedFiles.delete(uri);
    },

    async deleteCachedFiles() {
      sharing.cachedFiles.clear();
    },
  };
  return sharing;
}

/** The resulting file holds the HTML source. */
export function createFakePdfRenderer(fileSharing: FakeFileSharing): PdfRenderer {
  return { renderPdf: ({ fileName, html }) => fileSharing.writeTextFile(fileName, html) };
}
