import type { Paper } from '@/services/ports/documents';

/** In points. Android takes only whole numbers. */
export const PAGE_SIZES: Record<Paper, { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};
export const PAGE_MARGIN = 36;

/** From the Unicode CLDR's measurement data. */
const LETTER_COUNTRIES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function paperIn(country: string | null): Paper {
  return LETTER_COUNTRIES.includes(country ?? '') ? 'letter' : 'a4';
}
