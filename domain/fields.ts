import { z } from 'zod';

import { parseTyped } from '@/domain/typed-number';

/** `above` leaves its own value out. */
type Range = ({ min: number } | { above: number }) & { max: number };

export const MAX_GRAMS = 5000;
const MAX_NAME_LENGTH = 80;
export const RATIO_RANGE = { min: 1, max: 150 };
export const PORTION_COUNT_RANGE = { min: 0.25, max: 50 };

/** Reports why a form is refused. `key` names a text under `problems`, filled from `params`. */
export function refuse(
  context: z.RefinementCtx,
  key: string,
  { params, path }: { params?: Record<string, unknown>; path?: (string | number)[] } = {},
): never {
  context.addIssue({ code: 'custom', message: key, params, path: path ?? [] });
  return z.NEVER;
}

function readNumber(text: string, range: Range, context: z.RefinementCtx): number {
  const typed = parseTyped(text);
  if (typed.kind !== 'number') return refuse(context, typed.kind);
  const isTooSmall = 'min' in range ? typed.value < range.min : typed.value <= range.above;
  return isTooSmall || typed.value > range.max
    ? refuse(context, 'min' in range ? 'between' : 'aboveAndAtMost', { params: range })
    : typed.value;
}

export function numberField(range: Range): z.ZodType<number, string> {
  return z.string().transform((text, context) => readNumber(text, range, context));
}

export function optionalNumberField(range: Range): z.ZodType<number | null, string> {
  return z
    .string()
    .transform((text, context) => (text.trim() === '' ? null : readNumber(text, range, context)));
}

export function choiceField<T extends string>(schema: z.ZodType<T>): z.ZodType<T, T | null> {
  return z
    .custom<T | null>()
    .transform((value, context) => schema.safeParse(value).data ?? refuse(context, 'choose'));
}

export const optionalNameField = z.string().transform((text, context) => {
  const name = text.trim().replace(/\s+/g, ' ');
  return [...name].length > MAX_NAME_LENGTH
    ? refuse(context, 'nameTooLong', { params: { max: MAX_NAME_LENGTH } })
    : name;
});

export const nameField = optionalNameField.refine((name) => name !== '', 'nameMissing');
export const gramsField = numberField({ above: 0, max: MAX_GRAMS });
export const portionCountField = numberField(PORTION_COUNT_RANGE);
export const carbsPer100Field = numberField({ min: 0, max: 100 });
export const ratioField = numberField(RATIO_RANGE);
