import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

export type CsvRow = Record<string, string>;

export function readCsv(folder: string, file: string): CsvRow[] {
  const { data, errors } = Papa.parse<CsvRow>(readFileSync(path.join(folder, file), 'utf8'), {
    delimiter: ',',
    header: true,
    skipEmptyLines: true,
  });
  if (errors.length > 0) throw new Error(`${file}, row ${errors[0].row}: ${errors[0].message}`);
  return data;
}

/** A table's cell as a number: a trace is 0, and unknown is null. */
export function figure(cell: string): number | null {
  if (['', '-', 'N'].includes(cell)) return null;
  if (/^(Tr|traces|<.*)$/.test(cell)) return 0;
  if (!/^\d+([.,]\d+)?(e-\d+)?$/i.test(cell)) throw new Error(`"${cell}" is not a figure`);
  return Number(cell.replace(',', '.'));
}
