import { useCallback, useRef, useState } from 'react';

export type Action = {
  /** Ignored while an earlier run is under way, so a double tap acts once. Never rejects. */
  run: (work: () => Promise<unknown>) => Promise<void>;
  isBusy: boolean;
  hasFailed: boolean;
};

export function useAction(): Action {
  const isRunning = useRef(false);
  const [status, setStatus] = useState<'idle' | 'busy' | 'failed'>('idle');

  const run = useCallback(async (work: () => Promise<unknown>) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setStatus('busy');
    try {
      await work();
      setStatus('idle');
    } catch {
      setStatus('failed');
    } finally {
      isRunning.current = false;
    }
  }, []);

  return { run, isBusy: status === 'busy', hasFailed: status === 'failed' };
}
