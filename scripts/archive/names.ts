import { type Rewrite, rewrite } from '@/scripts/archive/rewrite';
import type { TableFood } from '@/scripts/archive/table-food';

const SURVEY_SHORTHAND: Rewrite[] = [
  [/NS as to fresh, frozen,? or canned/, ''],
  [/NS as to light, heavy,? or half and half/, ''],
  [/(cooked, )?NS as to (part and )?cooking method/, 'cooked'],
  [/NS as to (fried or \w+)/, '$1'],
  [/NS as to [^,]*/g, ''],
  [/( or)? NFS\b( \(.*\))?/g, ''],
  [
    /, (not specified|unspecified (type|fat content|oils)|(type of kernels )?unspecified)(?=,|$)/g,
    '',
  ],
];

const PROGRAMME_NOTES: Rewrite[] = [
  [/\(Includes foods for USDA's Food Distribution Program\)/i, ''],
  [/,? ?\(?(includes )?USDA commodity( \w*\d+)?\)?/i, ''],
  [/ USDA(?= (choice|select))|\(n x 6\.25\)|\(formerly [^)]*\)| from item \d+|-> ARCHIVE|\.$/, ''],
  [/,? (as ingredient|for use (on|with) (a sandwich|vegetables)).*/, ', as an ingredient'],
  [/NFSMI Recipe No\. \S+/, ''],
  [/\(may (contain additives to retain moisture|have been previously frozen)\)/, ''],
];

/** Shelf marks that push the food itself off a narrow row. */
const GROUP_PREFIXES: Rewrite[] = [
  [/^Alcoholic beverage, rice /, 'Rice wine '],
  [/^Alcoholic beverage, distilled/, 'Spirits'],
  [/^(Alcoholic beverages?|Snacks?|Spices|Crustaceans|Mollusks|Leavening agents), /i, ''],
  [/, broilers? or fryers?/, ''],
];

const TRANSLATION_HABITS: Rewrite[] = [
  [/(sugar|sweetener)\(s\)/g, '$1'],
  [/\(s\)/g, 's'],
  [/\(average food\)/, '(average)'],
  [/ w[ /]/g, ' with '],
  [/\bwo /, 'without '],
  [/\bvar\. /, ''],
  [/<= ?/g, 'at most '],
  [/>= ?/g, 'at least '],
  [/< ?/g, 'under '],
  [/> ?/g, 'over '],
  [/^([^(]*)\)/, '$1'],
  [/\(([^),]*)(?=,[^)]*$)/, '($1)'],
];

const SLIPS: Rewrite[] = [
  [/^Bluberries/, 'Blueberries'],
  [/^Water Chesnut/, 'Water chestnut'],
  [/^Dried, fruit/, 'Dried fruit'],
  [/mulligatawany/, 'mulligatawny'],
  // British chips have half the carbohydrate of the American snack of the same name.
  [/^Potato chips(?=, (\w+ cut|oven ready|microwave|homemade|fried in))/, 'Potato chips (fries)'],
];

/** Survey rows whose figure includes sugar that their name does not mention. */
const HIDDEN_SUGAR: Rewrite[] = [
  [/^Tea, hot, with milk$/, 'Tea, chai latte, sweetened'],
  [
    /^(Coffee, (Turkish|Cuban|cafe con leche|bottled\/canned)|Tea, iced, bottled, (black|green))(, decaffeinated)?$/,
    '$&, sweetened',
  ],
  [/^(Yogurt.*), NS as to type of milk or flavor$/, '$1, sweetened'],
  [/^Yogurt, NFS$/, 'Yogurt, average of plain and sweetened'],
];

const RULES = [
  ...SLIPS,
  ...HIDDEN_SUGAR,
  ...SURVEY_SHORTHAND,
  ...PROGRAMME_NOTES,
  ...GROUP_PREFIXES,
  ...TRANSLATION_HABITS,
];

export function plainName(tableName: string): string {
  const name = rewrite(tableName, RULES);
  return name[0].toUpperCase() + name.slice(1);
}

const SAYS_STATE =
  /cooked|boiled|steamed|sprouted|canned|powder|\b(dry|raw|fresh|made|flours?|meal|bran|germ)\b|(?<!from )dried|starch|chow mein|crunchy/i;

/** Adds "dry" or "cooked" to a grain or pulse that has neither: the two differ threefold. */
export function withState(name: string, state: TableFood['state']): string {
  return state === null || SAYS_STATE.test(name) ? name : `${name}, ${state}`;
}
