export type Rewrite = [pattern: RegExp, replacement: string];

const PUNCTUATION: Rewrite[] = [
  [/\s+/g, ' '],
  [/\([ ,]+/g, '('],
  [/[ ,]+\)/g, ')'],
  [/ ?\(\)/g, ''],
  [/(\S)\(/g, '$1 ('],
  [/( ?,)+/g, ','],
  [/,(?=[a-z])/gi, ', '],
  [/^[ ,]+|[ ,]+$/g, ''],
];

/** Applies the rules in order, then mends the punctuation that they leave behind. */
export function rewrite(text: string, rules: readonly Rewrite[]): string {
  return [...rules, ...PUNCTUATION].reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}
