export type FileFormat = 'csv' | 'tcx' | 'pdf' | 'backup';

export interface FileSharing {
  /** Writes `content` as UTF-8 to the cache and returns the file's URI. */
  writeTextFile(fileName: string, content: string): Promise<string>;
  /**
   * Resolves when the share sheet closes, also on cancel. Android rejects a concurrent call, and
   * its receiving app may read the file later, so the file must not be deleted at once.
   */
  shareFile(uri: string, format: FileFormat): Promise<void>;
  /** Ignores a missing file and a `uri` outside the cache. */
  deleteCachedFile(uri: string): Promise<void>;
  /** Deletes every export, report, backup and picked copy in the cache. */
  deleteCachedFiles(): Promise<void>;
}
