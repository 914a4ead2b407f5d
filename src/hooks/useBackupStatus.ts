import { useScreenStore } from './useScreenStore';
import { useServices } from './useServices';

/** `label` says "made", not "saved": the share sheet also resolves on cancel. */
export function useBackupStatus(): { hasBackup: boolean; label: string } {
  const { backupExport, dateFormatter } = useServices();
  const backupDate = useScreenStore(backupExport.store);
  if (backupDate === null) return { hasBackup: false, label: 'No backup yet' };
  return { hasBackup: true, label: `Last made ${dateFormatter.formatFullDate(backupDate)}` };
}
