import { t } from 'i18next';
import Papa from 'papaparse';

import { isUnweighed } from '@/domain/amount-input';
import type { Period } from '@/domain/dates';
import { type Entry, isBareCarbs, type Log } from '@/domain/entry';
import { byNutrient, NUTRIENT_KEYS, type NutrientKey, REFERENCE_INTAKES } from '@/domain/nutrients';
import type { Sitting } from '@/domain/sittings';
import { eventsOf, figuresOf, splitByDay } from '@/domain/summary-day';
import { totalsOf } from '@/domain/totals';
import { formatNumber, servingAmount, servingName } from '@/services/format';
import type { Documents } from '@/services/ports/documents';
import { region } from '@/services/region';
import { mapInSteps, type OnProgress } from '@/services/report/in-steps';

const BEFORE = ['date', 'time', 'kind', 'slot', 'food', 'amount', 'weight'] as const;
const AFTER = ['ratio', 'taken'] as const;
const COLUMNS = [...BEFORE, ...NUTRIENT_KEYS, ...AFTER];
type CsvRow = Partial<Record<(typeof COLUMNS)[number], string>>;

/** Without it, Excel reads UTF-8 as a legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa's own pattern misses a formula that holds a line break. */
const FORMULA = /^[=+\-@\t\r]/;
/** They write a decimal point, yet their spreadsheets split at semicolons. */
const SEMICOLON_COUNTRIES = ['CH', 'LI'];

function linesOf(rows: CsvRow[]): string {
  const { country, decimalMark } = region();
  const delimiter = decimalMark === ',' || SEMICOLON_COUNTRIES.includes(country ?? '') ? ';' : ',';
  const cells = rows.map((row) => COLUMNS.map((column) => row[column]));
  return `${Papa.unparse(cells, { delimiter, escapeFormulae: FORMULA })}\r\n`;
}

function nutrientHeading(key: NutrientKey): string {
  return t('csv.measure', {
    name: t(`nutrients.${key}`),
    unit: t(`units.${REFERENCE_INTAKES[key].unit}`),
  });
}

function entryRow(entry: Entry): CsvRow {
  const totals = totalsOf([entry]);
  return {
    date: entry.date,
    time: entry.time,
    food: servingName(entry),
    amount: servingAmount(entry),
    weight: isBareCarbs(entry) || isUnweighed(entry) ? '' : formatNumber(entry.grams, 3),
    ...byNutrient((key) => {
      const { amount } = totals[key];
      // Floating-point noise would send `exact` down its slow path for most cells.
      return amount === null ? '' : formatNumber(Number(amount.toFixed(6)), 2);
    }),
    ...(entry.isLow
      ? { kind: t('csv.kinds.low') }
      : {
          kind: t('csv.kinds.food'),
          slot: t(`slots.${entry.slot}`),
          ratio: formatNumber(entry.ratioUsed, 6),
        }),
  };
}

// A row of its own, so that summing a column counts no dose and no gram twice.
function doseRows({ record, slot, time }: Sitting): CsvRow[] {
  if (!record) return [];
  const taken = formatNumber(record.units, 3);
  return [{ date: record.date, time, kind: t('csv.kinds.dose'), slot: t(`slots.${slot}`), taken }];
}

export async function buildCsv(
  { log, period }: { log: Log; period: Period },
  onProgress?: OnProgress,
): Promise<Parameters<Documents['shareText']>[0]> {
  const headings = {
    ...Object.fromEntries([...BEFORE, ...AFTER].map((column) => [column, t(`csv.${column}`)])),
    ...byNutrient(nutrientHeading),
  };
  const days = await mapInSteps(
    splitByDay(log),
    (day) =>
      linesOf(
        eventsOf(figuresOf(day)).flatMap((event) => [
          ...event.entries.map(entryRow),
          ...('slot' in event ? doseRows(event) : []),
        ]),
      ),
    onProgress,
  );
  return {
    fileName: `${t('report.fileName', period)}.csv`,
    mimeType: 'text/csv',
    parts: [BYTE_ORDER_MARK, linesOf([headings]), ...days],
  };
}
