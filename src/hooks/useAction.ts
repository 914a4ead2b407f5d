import { useRef, useState } from 'react';
import { useServices } from './useServices';

export interface Action<Args extends unknown[]> {
  /** Ignored while an earlier call is running, which makes a double tap harmless. */
  runAction: (...args: Args) => void;
  isRunning: boolean;
  /** The last call threw or rejected. The error is logged; the caller shows a message. */
  hasFailed: boolean;
  clearFailure: () => void;
}

export function useAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
): Action<Args> {
  const { logger } = useServices();
  const [status, setStatus] = useState<'idle' | 'running' | 'failed'>('idle');
  // State would be stale for a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  async function executeAction(args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setStatus('running');
    try {
      await action(...args);
      setStatus('idle');
    } catch (error) {
      logger.logError('A user action failed', error);
      setStatus('failed');
    }
    isRunningRef.current = false;
  }

  return {
    runAction: (...args) => void executeAction(args),
    isRunning: status === 'running',
    hasFailed: status === 'failed',
    clearFailure() {
      if (status === 'failed') setStatus('idle');
    },
  };
}
