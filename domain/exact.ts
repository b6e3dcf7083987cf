import Fraction from 'fraction.js';

const SCALE = 1e6;

/**
 * The fraction that a stored number stands for. A short decimal is taken as written. A long one
 * came from a division (25 g in a 30 g serving), so the simple fraction behind it is recovered.
 */
export function exact(value: number): Fraction {
  const scaled = Math.round(value * SCALE);
  return scaled / SCALE === value
    ? new Fraction(scaled, SCALE)
    : new Fraction(value.toFixed(20)).simplify(1e-13);
}

export function exactSum(values: readonly Fraction[]): Fraction {
  return values.reduce((total, value) => total.add(value), new Fraction(0));
}
