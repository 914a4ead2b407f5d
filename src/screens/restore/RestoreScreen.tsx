import { useEffect, type ReactNode } from 'react';
import { useAction } from '../../hooks/useAction';
import { useScreenStore } from '../../hooks/useScreenStore';
import { useServices } from '../../hooks/useServices';
import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { ResultStep } from './ResultStep';

export function RestoreScreen(): ReactNode {
  const { backupRestore } = useServices();
  const state = useScreenStore(backupRestore.store);
  const { runAction: pickBackup, isRunning: isPicking } = useAction(backupRestore.pickBackup);

  useEffect(() => () => void backupRestore.closeBackup(), [backupRestore]);

  switch (state.status) {
    case 'idle':
    case 'opening':
    case 'rejected':
      return <FileStep state={state} isPicking={isPicking} onPick={pickBackup} />;
    case 'previewing':
      return <PreviewStep preview={state.preview} onPick={pickBackup} />;
    case 'restoring':
      return <ProgressStep {...state} onStop={backupRestore.stopRestore} />;
    case 'finished':
      return <ResultStep result={state.result} onPick={pickBackup} />;
  }
}
