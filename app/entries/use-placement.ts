import { useState } from 'react';

import type { Destination } from '@/app/routes';
import type { Day, Time } from '@/domain/dates';
import { defaultDate, defaultTime } from '@/domain/drafts';
import type { Placement } from '@/domain/entry';
import type { Slot } from '@/domain/slots';
import { useDay } from '@/hooks/use-stored';
import { useNow } from '@/hooks/use-stores';

export type Placing = {
  date: Day;
  slot: Slot;
  time: Time | null;
  isLow: boolean;
  isTimeMissing: boolean;
  /** Null until the day has loaded and there is a time. */
  placement: Placement | null;
  change: (changes: Partial<Placement>) => void;
};

/** Where an entry will go. Until they are chosen, the date and the time follow the clock. */
export function usePlacement(initial: Destination & Partial<Placement>): Placing {
  const now = useNow();
  const [changes, setChanges] = useState<Partial<Placement>>({});
  const { date: chosenDate, isLow = false, slot, time: chosenTime } = { ...initial, ...changes };
  const date = chosenDate ?? defaultDate(chosenTime, isLow, now);
  const day = useDay(date).value;
  const time = chosenTime ?? (day ? defaultTime(day, date, slot, now) : null);
  return {
    date,
    slot,
    time,
    isLow,
    isTimeMissing: day !== undefined && time === null,
    placement: day && time ? { date, slot, time, isLow } : null,
    change: (more) => setChanges((earlier) => ({ ...earlier, ...more })),
  };
}
