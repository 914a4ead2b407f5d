import type * as FileSystem from 'expo-file-system';

const TRANSFER_DIRECTORY_NAME = 'transfer';
/** expo-print writes here, and a kill during rendering leaves its file behind. */
const PRINT_DIRECTORY_NAME = 'Print';

export type FileSystemClient = Pick<typeof FileSystem, 'Directory' | 'File' | 'Paths'>;

/** Creates the directory of exported and imported files, or one of its subdirectories. */
export function createTransferDirectory(
  { Directory, Paths }: FileSystemClient,
  ...subdirectoryNames: string[]
): FileSystem.Directory {
  const directory = new Directory(Paths.cache, TRANSFER_DIRECTORY_NAME, ...subdirectoryNames);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

export function deleteIfPresent(entry: FileSystem.Directory | FileSystem.File): void {
  if (entry.exists) entry.delete();
}

/** Returns a path in the transfer directory, after deleting any earlier file named `fileName`. */
export function prepareTransferFile(
  fileSystem: FileSystemClient,
  fileName: string,
): FileSystem.File {
  const file = new fileSystem.File(createTransferDirectory(fileSystem), fileName);
  deleteIfPresent(file);
  return file;
}

/** Ignores a `uri` outside the transfer directory, which names a file of the rider's. */
export function deleteTransferFile(
  { Directory, File, Paths }: FileSystemClient,
  uri: string,
): void {
  const directory = new Directory(Paths.cache, TRANSFER_DIRECTORY_NAME);
  if (uri.startsWith(directory.uri)) deleteIfPresent(new File(uri));
}

export function deleteCachedFiles({ Directory, Paths }: FileSystemClient): void {
  deleteIfPresent(new Directory(Paths.cache, TRANSFER_DIRECTORY_NAME));
  deleteIfPresent(new Directory(Paths.cache, PRINT_DIRECTORY_NAME));
}
