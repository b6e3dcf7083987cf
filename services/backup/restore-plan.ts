import type { Period } from '@/domain/dates';
import { type Backup, type Section, TABLES } from '@/services/backup/format';
import type { Replacement } from '@/services/backup/replace-diary';
import { scanTable } from '@/services/backup/write-backup';
import type { Sql } from '@/services/ports/storage';
import { countRows } from '@/services/storage/table';

/** What people are told about, and the column that shows whether a record was edited. */
const EDIT_MARKS = {
  entries: 'updatedAt',
  doses: 'units',
  customFoods: 'definition',
  meals: 'name',
  favourites: 'id',
} as const;

const SIDES = ['incoming', 'current', 'leaving'] as const;

type Kind = keyof typeof EDIT_MARKS;
/** Kinds with no records are left out. */
export type Tally = { kind: Kind; count: number }[];

/** A checked backup, and what restoring it would do. */
export type RestorePlan = {
  backup: Backup;
  cause: Replacement['cause'];
  /** From the backup's first entry to its last. */
  period: Period | null;
  incoming: Tally;
  /** Null on a phone that holds nothing yet. */
  current: Tally | null;
  /** Records on the phone that the backup lacks, or holds in another form. */
  leaving: Tally;
};

function periodOf({ columns, rows }: Section): Period | null {
  const column = columns.indexOf('date');
  const days = [...new Set(rows.map((cells) => String(cells[column])))].sort();
  return days.length > 0 ? { from: days[0], to: days[days.length - 1] } : null;
}

export async function planRestore(
  sql: Sql,
  backup: Backup,
  cause: RestorePlan['cause'],
): Promise<RestorePlan> {
  const tallies: Record<(typeof SIDES)[number], Tally> = { incoming: [], current: [], leaving: [] };
  for (const [kind, mark] of Object.entries(EDIT_MARKS) as [Kind, string][]) {
    const { columns, rows, unreadable } = backup.tables[kind];
    const [idAt, markAt] = [columns.indexOf('id'), columns.indexOf(mark)];
    const marks = new Map([...rows, ...unreadable].map((cells) => [cells[idAt], cells[markAt]]));
    const counts = { incoming: rows.length + unreadable.length, current: 0, leaving: 0 };
    await scanTable(sql, { ...TABLES[kind], columns: ['id', `${mark} AS mark`] }, (stored) => {
      counts.current += stored.length;
      counts.leaving += stored.filter((row) => marks.get(row.id) !== row.mark).length;
    });
    for (const side of SIDES)
      if (counts[side] > 0) tallies[side].push({ kind, count: counts[side] });
  }
  // Setup always writes a ratio.
  const isBlank = tallies.current.length + (await countRows(sql, TABLES.ratioChanges)) === 0;
  return {
    ...tallies,
    backup,
    cause,
    period: periodOf(backup.tables.entries),
    current: isBlank ? null : tallies.current,
  };
}
