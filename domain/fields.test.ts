import fc from 'fast-check';

import { gramsField, nameField, ratioField } from '@/domain/fields';
import { asTyped, parseTyped } from '@/domain/typed-number';

const problem = (field, text) => field.safeParse(text).error?.issues[0].message;

test.each([
  ['7,5', 7.5],
  ['.5', 0.5],
  ['5.', 5],
  ['0.125', 0.125],
  [' 50 ', 50],
  ['\u00a050\n', 50],
  ['5000', 5000],
])('%j is %d g', (text, grams) => {
  expect(gramsField.parse(text)).toBe(grams);
});

test.each([
  ['', 'empty'],
  ['0', 'aboveAndAtMost'],
  ['5000.1', 'aboveAndAtMost'],
  ['-5', 'negative'],
  ['1e3', 'notNumber'],
  ['1.2.3', 'notNumber'],
  ['12abc', 'notNumber'],
  ['1 5', 'notNumber'],
  ['0x10', 'notNumber'],
  ['.', 'notNumber'],
  ['1,000', 'ambiguous'],
  ['1.250', 'ambiguous'],
])('%j is refused as %s', (text, reason) => {
  expect(problem(gramsField, text)).toBe(reason);
});

test('a ratio runs from 1 to 150', () => {
  expect(['0.9', '1', '150', '150.1'].map((text) => problem(ratioField, text))).toEqual([
    'between',
    undefined,
    undefined,
    'between',
  ]);
});

test('a name is trimmed and has 1 to 80 characters', () => {
  expect(nameField.parse('  Oat   bar ')).toBe('Oat bar');
  expect(problem(nameField, '🍎'.repeat(80))).toBeUndefined();
  expect(problem(nameField, 'a'.repeat(81))).toBe('nameTooLong');
  expect(problem(nameField, '  ')).toBe('nameMissing');
});

test('whatever is prefilled reads back as the same number', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 5_000_000 }),
      fc.constantFrom('.', ','),
      (thousandths, mark) => {
        const value = thousandths / 1000;
        expect(parseTyped(asTyped(value, mark))).toEqual({ kind: 'number', value });
      },
    ),
    { seed: 4, examples: [[1125, '.']] },
  );
});
