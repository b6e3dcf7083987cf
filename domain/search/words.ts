import pluralize from 'pluralize';

/** Words that tie a name together and say nothing of the food. */
export const LINKS: ReadonlySet<string> = new Set(
  'a an and or of the with in on from to for as at by de du la le au aux al en n'.split(' '),
);

/** Lower-case words without accents or apostrophes, in any script. */
export function splitWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f'’]/g, '')
      .replaceAll('œ', 'oe')
      .replace(/\b(\w) ?& ?(\w)(?=s?\b)/g, '$1$2')
      .match(/\d+(\.\d+)?|[\p{L}\p{M}]+/gu) ?? []
  );
}

/** One spelling for singular and plural. It need not be a word: cookie and cookies give "cooki". */
export function stemOf(word: string): string {
  const singular = word.length > 3 && word.endsWith('s') ? pluralize.singular(word) : word;
  return singular.length > 4 ? singular.replace(/(ie|y)$/, 'i').replace(/che$/, 'ch') : singular;
}

/** A set of stems, from words separated by white space. */
export function stemSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/).map(stemOf));
}
