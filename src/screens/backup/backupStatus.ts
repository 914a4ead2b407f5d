import type { DateFormatter } from '../../domain/dateFormatter';
import type { LocalDate } from '../../domain/localDate';

/** Says "made", not "saved": the share sheet also resolves on cancel. */
export function formatBackupStatus(backupDate: LocalDate | null, formatter: DateFormatter): string {
  return backupDate ? `Last made ${formatter.formatFullDate(backupDate)}` : 'No backup yet';
}
