import { COSTS, type NameWord } from '@/domain/search/name-words';
import { stemOf } from '@/domain/search/words';
import { groupBy } from '@/scripts/archive/group-by';
import { priced } from '@/scripts/archive/states';
import { nounOf, type Survey } from '@/scripts/archive/survey';

/** With fewer reports than this, the archive's own rows say more about a food than the survey. */
const MIN_REPORTS = 20;

/** Added to each count of rows, so that two rows do not make a custom. */
const DOUBT_ROWS = 10;

/** By a word's usual cost: what it costs when no such food has it, and when every one does. */
const COST_RANGES = new Map([
  [COSTS.detail, [18, 2]],
  [COSTS.ingredient, [30, 16]],
  [COSTS.head, [38, 26]],
]);

/** By noun, the words that go without saying although the survey cannot show it. */
const UNDERSTOOD = new Map(
  Object.entries({
    flour: 'wheat white soft',
    rice: 'long grain',
    pasta: 'white',
    corn: 'sweet yellow',
    cherry: 'sweet',
    pepper: 'sweet capsicum',
    pea: 'green',
    potato: 'old',
    tomato: 'red round',
    egg: 'chicken',
    noodle: 'egg',
    milk: 'fluid',
    tea: 'hot leaf',
    smoothie: 'fruit',
    fries: 'french',
    rings: 'fried',
    sundae: 'ice cream',
    squash: 'summer winter',
    vegetable: 'classic mixed',
    salad: 'green',
  }).map(([noun, words]) => [stemOf(noun), words.split(' ')]),
);

/**
 * Reprices the details of a name by how often they go without saying. Most rice is white, so
 * "white" costs rice little and "red" costs it much.
 */
export function createRepricer(
  names: NameWord[][],
  survey: Survey,
): (words: NameWord[]) => NameWord[] {
  const rowsByNoun = groupBy(
    names.map((words) => ({
      noun: nounOf(words),
      stems: new Set(words.map(({ text }) => stemOf(text))),
    })),
    ({ noun }) => noun,
  );

  function shareOf(noun: string, stem: string): number {
    const reports = survey.reportsOfNoun(noun, []);
    if (reports >= MIN_REPORTS) return survey.reportsOfNoun(noun, [stem]) / reports;
    const rows = rowsByNoun.get(noun) ?? [];
    return rows.filter(({ stems }) => stems.has(stem)).length / (rows.length + DOUBT_ROWS);
  }

  return (words) => {
    const noun = nounOf(words);

    return words.map((word) => {
      const range = COST_RANGES.get(word.gain);
      if (!range) return word;
      if (UNDERSTOOD.get(noun)?.includes(word.text))
        return { ...priced(word, COSTS.plain), role: 'detail' };
      const [unheardOf, universal] = range;
      const typicality = Math.sqrt(shareOf(noun, stemOf(word.text)));
      return priced(word, Math.round(unheardOf + (universal - unheardOf) * typicality));
    });
  };
}
