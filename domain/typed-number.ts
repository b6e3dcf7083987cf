export type TypedNumber =
  { kind: 'number'; value: number } | { kind: 'empty' | 'negative' | 'notNumber' | 'ambiguous' };

const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;
const POSSIBLE_THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const LONGEST = 24;

export function parseTyped(text: string): TypedNumber {
  const typed = text.trim();
  if (typed === '') return { kind: 'empty' };
  if (/^[-−]/.test(typed)) return { kind: 'negative' };
  if (typed.length > LONGEST || !DECIMAL.test(typed)) return { kind: 'notNumber' };
  if (POSSIBLE_THOUSANDS.test(typed)) return { kind: 'ambiguous' };
  return { kind: 'number', value: Number(typed.replace(',', '.')) };
}

/** Text to prefill a field with, which `parseTyped` always accepts. */
export function asTyped(value: number | null, decimalMark: string): string {
  if (value === null) return '';
  const text = String(Number(value.toFixed(6)));
  return (POSSIBLE_THOUSANDS.test(text) ? `${text}0` : text).replace('.', decimalMark);
}
