import pluralize from 'pluralize';

/** Words that tie a name together and say nothing of the food. */
const LINKS = new Set(
  'a an and or of the with in on from to for as at by de du la le au aux al en n'.split(' '),
);

export function isLink(word: string): boolean {
  return LINKS.has(word);
}

/** Lower-case words without accents or apostrophes, in any script. */
export function splitWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f'’]/g, '')
      .replaceAll('œ', 'oe')
      .match(/\d+(\.\d+)?|[\p{L}\p{M}]+/gu) ?? []
  );
}

/** One spelling for singular and plural. It need not be a word: cookie and cookies give "cooki". */
export function stemOf(word: string): string {
  const singular = word.length > 3 && word.endsWith('s') ? pluralize.singular(word) : word;
  return singular.length > 4 ? singular.replace(/(ie|y)$/, 'i').replace(/che$/, 'ch') : singular;
}
