import { COSTS, type NameWord, nameWords } from '@/domain/search/name-words';
import { stemOf } from '@/domain/search/words';
import { readCsv } from '@/scripts/archive/csv';
import { groupBy } from '@/scripts/archive/group-by';
import { plainName } from '@/scripts/archive/names';

/** How often foods were reported in the US diet survey. */
export type Survey = {
  reportsOfFood: (id: string) => number;
  /** Reports of every food with this noun and these stems in its name. */
  reportsOfNoun: (noun: string, stems: string[]) => number;
  /** Reports of every food that these words describe, which gives any table's rows a figure. */
  reportsOfKind: (words: NameWord[]) => number;
};

/** The stems that set a food apart from others. */
function tellingStems(words: NameWord[]): string[] {
  return words.filter(({ cost }) => cost >= COSTS.detail).map(({ text }) => stemOf(text));
}

/** The same for names that differ only in order, number and words that go without saying. */
export function keyOf(words: NameWord[]): string {
  return [...new Set(tellingStems(words))].sort().join(' ');
}

export function nounOf(words: NameWord[]): string {
  return stemOf(words.find(({ role }) => role === 'noun')?.text ?? '');
}

export function readSurvey(folder: string): Survey {
  const rows = readCsv(folder, 'usda-fndds/times-reported-2015-2016.csv').map((row) => {
    const words = nameWords(plainName(row.description_2015)).filter(({ gain }) => gain > 0);
    return {
      id: `fndds:${row.food_code}`,
      reports: Number(row.reports_day1) + Number(row.reports_day2),
      noun: nounOf(words),
      stems: new Set(words.map(({ text }) => stemOf(text))),
    };
  });
  const byId = new Map(rows.map(({ id, reports }) => [id, reports]));
  const byNoun = groupBy(rows, ({ noun }) => noun);
  const reportsOfNoun = (noun: string, stems: string[]) =>
    (byNoun.get(noun) ?? [])
      .filter((row) => stems.every((stem) => row.stems.has(stem)))
      .reduce((total, { reports }) => total + reports, 0);
  return {
    reportsOfFood: (id) => byId.get(id) ?? 0,
    reportsOfNoun,
    reportsOfKind: (words) => {
      const telling = tellingStems(words);
      const nouns = new Set(words.map(({ text }) => stemOf(text)));
      return [...nouns].reduce((total, noun) => total + reportsOfNoun(noun, telling), 0);
    },
  };
}
