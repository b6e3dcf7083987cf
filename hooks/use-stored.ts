import { useCallback, useEffect, useMemo, useState } from 'react';

import type { Day } from '@/domain/dates';
import type { Loading } from '@/hooks/loading';
import { useData, useStores } from '@/hooks/use-stores';
import type { Job } from '@/services/storage/database';
import type { StoredLog } from '@/services/storage/diary-reads';

/** Runs a read, and if live again after every commit. `job` must keep its identity. */
export function useStored<T>(
  job: Job<T>,
  { isLive = true }: { isLive?: boolean } = {},
): Loading<T> {
  const { data } = useStores();
  const revision = useData((state) => (isLive ? state.revision : 0));
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState<{ job: Job<T>; state: Loading<T> } | null>(null);
  const retry = useCallback(() => setAttempt((count) => count + 1), []);

  useEffect(() => {
    let isCurrent = true;
    const settle = (state: Loading<T>): void => {
      if (isCurrent) setAnswer({ job, state });
    };
    data.read(job).then(
      (value) => settle({ status: 'ready', value }),
      () => settle({ status: 'failed', retry }),
    );
    return () => {
      isCurrent = false;
    };
  }, [attempt, data, job, retry, revision]);

  return answer?.job === job ? answer.state : { status: 'loading' };
}

/** A day that changes in the same instant as any write to it. */
export function useDay(date: Day): Loading<StoredLog> {
  const { data } = useStores();
  const day = useData((state) => state.days[date]);
  useEffect(() => data.watchDay(date), [data, date]);

  return useMemo(() => {
    if (day === 'failed') return { status: 'failed', retry: () => void data.loadDay(date) };
    return day ? { status: 'ready', value: day } : { status: 'loading' };
  }, [data, date, day]);
}
