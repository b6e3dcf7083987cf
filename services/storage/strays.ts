import type { Sql } from '@/services/ports/storage';
import { countRows } from '@/services/storage/table';
import { doseTable, entryTable, setAsideTable } from '@/services/storage/tables';

/** The condition of the `undated` indexes, which is what makes this count cost nothing. */
const UNDATED = "WHERE date IS NOT date(date || ' 00:00', '+0 days')";

/** How many unreadable records no day can report: those without a date, and those set aside. */
export async function countStrays(sql: Sql): Promise<number> {
  return (
    (await countRows(sql, entryTable, `INDEXED BY undatedEntries ${UNDATED}`)) +
    (await countRows(sql, doseTable, `INDEXED BY undatedDoses ${UNDATED}`)) +
    (await countRows(sql, setAsideTable))
  );
}
