import { type Rewrite, rewrite } from '@/scripts/archive/rewrite';

const SURVEY_SHORTHAND: Rewrite[] = [
  [/NS as to fresh, frozen,? or canned/, ''],
  [/NS as to light, heavy,? or half and half/, ''],
  [/NS as to (part and )?cooking method/, 'cooked'],
  [/NS as to (fried or \w+)/, '$1'],
  [/NS as to [^,]*/g, ''],
  [/( or)? NFS\b( \(.*\))?/g, ''],
  [/, (not specified|unspecified (type|fat content)|(type of kernels )?unspecified)(?=,|$)/g, ''],
];

const PROGRAMME_NOTES: Rewrite[] = [
  [/\(Includes foods for USDA's Food Distribution Program\)/i, ''],
  [/,? ?\(?(includes )?USDA commodity( \w*\d+)?\)?/i, ''],
  [/NFSMI Recipe No\. \S+/, ''],
  [/\(may (contain additives to retain moisture|have been previously frozen)\)/, ''],
];

/** Shelf marks that push the food itself off a narrow row. */
const GROUP_PREFIXES: Rewrite[] = [
  [/^(Alcoholic beverages?|Snacks?|Spices|Crustaceans|Mollusks|Leavening agents), /i, ''],
  [/, broilers? or fryers?/, ''],
];

const TRANSLATION_HABITS: Rewrite[] = [
  [/(sugar|sweetener)\(s\)/g, '$1'],
  [/\(s\)/g, 's'],
  [/\(average food\)/, '(average)'],
  [/\bw or\b/g, 'with or'],
];

const RULES = [...SURVEY_SHORTHAND, ...PROGRAMME_NOTES, ...GROUP_PREFIXES, ...TRANSLATION_HABITS];

export function plainName(tableName: string): string {
  const name = rewrite(tableName, RULES);
  return name[0].toUpperCase() + name.slice(1);
}
