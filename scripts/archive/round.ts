import Fraction from 'fraction.js';

/** Halves go up even where a double falls just short, as 22.65 − 2.6 does. */
export function round(value: number, decimals: number): number {
  return new Fraction(value.toFixed(9)).round(decimals).valueOf();
}
