import { formatCompactDate, type LocalDate } from '../localDate';

export const MAX_BACKUP_SIZE_BYTES = 2_000_000_000;

/** 'unreadable': the file could not be picked or copied. 'newer': a later format version. */
export type BackupProblem =
  'empty' | 'oversized' | 'foreign' | 'truncated' | 'damaged' | 'newer' | 'unreadable';

/** "EBHR". The first migration sets it. */
const APPLICATION_ID = 0x45424852;

// The layout of SQLite's database header. Its integers are big-endian.
const SQLITE_SIGNATURE = 'SQLite format 3\0';
export const SQLITE_HEADER_BYTES = 100;
const PAGE_SIZE_OFFSET = 16;
const PAGE_COUNT_OFFSET = 28;
const APPLICATION_ID_OFFSET = 68;

export function getBackupFileName(today: LocalDate): string {
  return `e-bike-heart-rate-${formatCompactDate(today)}.backup`;
}

/** SQLite reports a truncated and a damaged file alike, so the header is checked before any query. */
export function findHeaderProblem(header: Uint8Array, sizeBytes: number): BackupProblem | null {
  if (sizeBytes === 0) return 'empty';
  const signature = String.fromCharCode(...header.subarray(0, SQLITE_SIGNATURE.length));
  if (!SQLITE_SIGNATURE.startsWith(signature)) return 'foreign';
  if (sizeBytes < SQLITE_HEADER_BYTES) return 'truncated';

  const fields = new DataView(header.buffer, header.byteOffset);
  if (fields.getUint32(APPLICATION_ID_OFFSET) !== APPLICATION_ID) return 'foreign';
  const expectedBytes = fields.getUint16(PAGE_SIZE_OFFSET) * fields.getUint32(PAGE_COUNT_OFFSET);
  return sizeBytes < expectedBytes ? 'truncated' : null;
}
