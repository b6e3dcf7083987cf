/** The device's regional habits. */
export type Region = {
  locale: string;
  country: string | null;
  decimalMark: string;
  is24Hour: boolean;
};

let current: Region = { locale: 'en-GB', country: null, decimalMark: '.', is24Hour: true };

export function region(): Region {
  return current;
}

export function setRegion(next: Region): void {
  current = next;
}
