import pluralize from 'pluralize';

/** Words that tie a name together and say nothing of the food. */
export const LINKS: ReadonlySet<string> = new Set(
  'a an and or of the with in on from to for as at by de du la le au aux al en n'.split(' '),
);

/** Chinese and Japanese have no spaces, so each character is taken as a word. */
const UNSPACED = /[\u3040-\u30ff\u4e00-\u9fff]/g;

/** Lower-case words without accents or apostrophes, in any script. An emoji is a word too. */
export function splitWords(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      .replace(/[\u0300-\u036f'’]/g, '')
      .replaceAll('œ', 'oe')
      .replace(/\b(\w) ?& ?(\w)(?=s?\b)/g, '$1$2')
      .replace(UNSPACED, ' $& ')
      .match(/\d+(\.\d+)?|[\p{L}\p{M}]+|[\u{1f300}-\u{1faff}]/gu) ?? []
  );
}

/** One spelling for singular and plural. It need not be a word: cookie and cookies give "cooki". */
export function stemOf(word: string): string {
  const singular = word.length > 3 && word.endsWith('s') ? pluralize.singular(word) : word;
  return singular.length > 4 ? singular.replace(/(ie|y)$/, 'i').replace(/che$/, 'ch') : singular;
}
