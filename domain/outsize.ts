import { carbsOf, type Entry, type Log } from '@/domain/entry';
import { type Sitting, sittingsOf } from '@/domain/sittings';
import {
  CONFIRMED_MARGIN,
  FRESH_SLIP_FACTOR,
  OUTSIZE_ADULT_UNITS,
  OUTSIZE_CHILD,
  OUTSIZE_ENTRY_CARBS,
  OUTSIZE_RECORD,
  OUTSIZE_TEENAGER,
} from '@/domain/thresholds';

type Figures = { carbs: number; units: number };

/** One sitting to ask about, and the largest entry being saved into it. */
export type Outsize = { entry: Entry; sitting: Sitting };

function sittingWith(log: Log, { id, date, slot }: Entry): Sitting | undefined {
  const day = {
    entries: log.entries.filter((entry) => entry.date === date),
    doses: log.doses.filter((record) => record.date === date),
  };
  return sittingsOf(day, slot).find((sitting) => sitting.entries.some((entry) => entry.id === id));
}

/** The largest confirmed figures, each counting only as far as it still stands in the diary. */
function standing(log: Log, entries: readonly Entry[]): Figures {
  const figures = entries.flatMap((entry) => {
    const sitting = entry.confirmed && sittingWith(log, entry);
    return entry.confirmed && sitting
      ? [
          {
            carbs: Math.min(entry.confirmed.carbs, carbsOf([entry])),
            units: Math.min(entry.confirmed.units, sitting.dose.units),
          },
        ]
      : [];
  });
  return {
    carbs: Math.max(0, ...figures.map((figure) => figure.carbs)),
    units: Math.max(0, ...figures.map((figure) => figure.units)),
  };
}

export function outsizeQuestions({
  before,
  after,
  saved,
  originals,
  recent,
  age,
}: {
  before: Log;
  after: Log;
  saved: readonly Entry[];
  originals: readonly Entry[];
  /** The recent days that hold a confirmed entry. */
  recent: Log;
  age: number;
}): Outsize[] {
  const usualUnits =
    [OUTSIZE_CHILD, OUTSIZE_TEENAGER].find((band) => age < band.underAge)?.units ??
    OUTSIZE_ADULT_UNITS;
  const known = standing(recent, recent.entries);
  const carbsLimit = Math.max(OUTSIZE_ENTRY_CARBS, known.carbs * CONFIRMED_MARGIN);
  const unitsLimit = Math.max(usualUnits, known.units * CONFIRMED_MARGIN);

  const questions = new Map<string, Outsize>();
  for (const entry of [...saved].sort((a, b) => carbsOf([b]) - carbsOf([a]))) {
    const sitting = sittingWith(after, entry);
    if (!sitting || questions.has(sitting.key)) continue;

    const carbs = carbsOf([entry]);
    const carbsBefore = carbsOf(originals.filter(({ id, isLow }) => id === entry.id && !isLow));
    const unitsBefore = Math.max(
      ...sitting.entries.map((member) => sittingWith(before, member)?.dose.units ?? 0),
    );
    const isLargeEntry = carbs > carbsLimit && carbs > carbsBefore;
    const isLargeDose = sitting.dose.units > unitsLimit && sitting.dose.units > unitsBefore;

    const here = standing(
      before,
      sitting.entries.filter((member) => !saved.includes(member)),
    );
    const isAsked = here.carbs > OUTSIZE_ENTRY_CARBS || here.units > usualUnits;
    const isFreshSlip = sitting.dose.units > here.units * FRESH_SLIP_FACTOR;

    if ((isLargeEntry || isLargeDose) && (!isAsked || isFreshSlip))
      questions.set(sitting.key, { entry, sitting });
  }
  return [...questions.values()];
}

/** A correction on top of the suggestion passes. A slipped decimal point does not. */
export function isOutsizeRecord(taken: number, suggested: number): boolean {
  return taken > Math.max(suggested * OUTSIZE_RECORD.factor, suggested + OUTSIZE_RECORD.extraUnits);
}

export function confirming({ entry, sitting }: Outsize): Entry {
  return { ...entry, confirmed: { carbs: carbsOf([entry]), units: sitting.dose.units } };
}
