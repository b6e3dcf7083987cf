import type Fraction from 'fraction.js';
import { z } from 'zod';

import { exact, exactSum } from '@/domain/exact';
import {
  carbsPer100Field,
  choiceField,
  gramsField,
  numberField,
  optionalNumberField,
  refuse,
} from '@/domain/fields';
import { type Portion, SERVING_ID } from '@/domain/food';
import { byNutrient, type Nutrients, nutrientsSchema } from '@/domain/nutrients';

export const LABEL_STYLES = ['eu', 'us'] as const;
export const LABEL_BASES = ['per100', 'serving'] as const;
export const SALT_FIGURES = ['salt', 'sodiumMg'] as const;
export const MACRONUTRIENTS = ['carbs', 'protein', 'fat'] as const;

/** A nutrition label as printed. On a US one, `carbs` includes the fibre. */
export const labelSchema = nutrientsSchema.extend({
  style: z.enum(LABEL_STYLES),
  /** Null when the figures are per 100 g. */
  servingGrams: z.number().positive().nullable(),
  carbs: z.number().nonnegative(),
  salt: z.number().nonnegative().nullable(),
});

export type Label = z.infer<typeof labelSchema>;
export type LabelFigure = keyof Nutrients | 'salt';
export type LabelInput = Record<LabelFigure | 'servingGrams', string> & {
  style: Label['style'] | null;
  basis: (typeof LABEL_BASES)[number];
  saltAs: (typeof SALT_FIGURES)[number];
};

/** The United States, its territories and Canada count fibre as carbohydrate. */
const US_STYLE_COUNTRIES = ['US', 'AS', 'GU', 'MP', 'PR', 'VI', 'CA'];
const SODIUM_MG_PER_SALT_GRAM = 400;
/** Pure fat has 900. The rest is room for rounding. */
const MAX_KCAL_PER_100 = 1000;
/** A US label rounds each line to a whole gram, so two parts can pass their total by one. */
const US_ROUNDING_GRAMS = 1;
const NO_FIGURES = { ...byNutrient(() => ''), salt: '' };
// A figure's real limit depends on the weight that it is given for.
const ANY_FIGURE = { min: 0, max: 1_000_000 };

/** Changes the style, and moves to its habits wherever nothing is typed yet. */
export function withStyle(input: LabelInput, style: Label['style']): LabelInput {
  const isUs = style === 'us';
  const isBlank = (Object.keys(NO_FIGURES) as LabelFigure[]).every((key) => input[key] === '');
  return {
    ...input,
    style,
    ...(isBlank && input.servingGrams === '' && { basis: isUs ? 'serving' : 'per100' }),
    ...(input[input.saltAs] === '' && { saltAs: isUs ? 'sodiumMg' : 'salt' }),
  };
}

/** Where the country is unknown the style is left to be chosen. */
export function blankLabel(country: string | null): LabelInput {
  const blank: LabelInput = {
    ...NO_FIGURES,
    servingGrams: '',
    style: null,
    basis: 'per100',
    saltAs: 'salt',
  };
  return country ? withStyle(blank, US_STYLE_COUNTRIES.includes(country) ? 'us' : 'eu') : blank;
}

export function labelInputOf(label: Label, textOf: (value: number | null) => string): LabelInput {
  const isSodium = label.salt === null && (label.sodiumMg !== null || label.style === 'us');
  return {
    ...byNutrient((key) => textOf(label[key])),
    salt: textOf(label.salt),
    servingGrams: textOf(label.servingGrams),
    style: label.style,
    basis: label.servingGrams === null ? 'per100' : 'serving',
    saltAs: isSodium ? 'sodiumMg' : 'salt',
  };
}

/** The carbohydrate that is dosed for, in the weight that the label's figures are given for. */
export function countedCarbs({ carbs, fibre, style }: Label): Fraction {
  return exact(carbs).sub(exact(style === 'us' ? (fibre ?? 0) : 0));
}

function per100(label: Label, figure: Fraction): number {
  return figure
    .mul(100)
    .div(exact(label.servingGrams ?? 100))
    .valueOf();
}

export function labelNutrients(label: Label): Nutrients {
  return {
    ...byNutrient((key) => (label[key] === null ? null : per100(label, exact(label[key])))),
    ...(label.salt !== null && {
      sodiumMg: per100(label, exact(label.salt).mul(SODIUM_MG_PER_SALT_GRAM)),
    }),
    carbs: per100(label, countedCarbs(label)),
  };
}

export function usLabelCarbs(label: Label): number | null {
  return label.style === 'us' ? per100(label, exact(label.carbs)) : null;
}

export function labelPortions({ servingGrams }: Label, servingWord: string): Portion[] {
  return servingGrams === null ? [] : [{ id: SERVING_ID, label: servingWord, grams: servingGrams }];
}

function checkParts(label: Label, context: z.RefinementCtx): void {
  const { carbs, fat, fibre, satFat, style, sugars } = label;
  if (fat !== null && (satFat ?? 0) > fat) refuse(context, 'satFatOverFat', { path: ['satFat'] });
  if (style === 'us' && fibre === null) refuse(context, 'fibreMissing', { path: ['fibre'] });
  else if (countedCarbs(label).lt(0)) refuse(context, 'fibreOverCarbs', { path: ['fibre'] });
  else if ((sugars ?? 0) > carbs) refuse(context, 'sugarsOverCarbs', { path: ['sugars'] });
  else if (exact(sugars ?? 0).gt(countedCarbs(label).add(US_ROUNDING_GRAMS)))
    refuse(context, 'partsOverCarbs', { path: ['sugars'] });
}

function checkWeight(label: Label, context: z.RefinementCtx): void {
  const weight = label.servingGrams ?? 100;
  const macros = exactSum(
    MACRONUTRIENTS.map((key) => (key === 'carbs' ? countedCarbs(label) : exact(label[key] ?? 0))),
  );
  const total = Math.max(macros.valueOf(), label.carbs);
  if (total > weight) {
    const params = { total, weight };
    return label.servingGrams === null
      ? refuse(context, 'macrosOver100', { params, path: ['carbs'] })
      : refuse(context, 'macrosOverServing', { params, path: ['servingGrams'] });
  }
  for (const key of ['fibre', 'satFat', 'salt', 'sodiumMg', 'cholesterolMg'] as const)
    if ((label[key] ?? 0) > weight * (key.endsWith('Mg') ? 1000 : 1))
      refuse(context, 'heavierThanFood', { params: { weight }, path: [key] });
  if (per100(label, exact(label.kcal ?? 0)) > MAX_KCAL_PER_100)
    refuse(context, 'tooMuchEnergy', { params: { weight }, path: ['kcal'] });
}

const figuresForm = z.object({
  ...byNutrient(() => optionalNumberField(ANY_FIGURE)),
  salt: optionalNumberField(ANY_FIGURE),
  saltAs: z.enum(SALT_FIGURES),
  style: choiceField(labelSchema.shape.style),
});

/** Text left in a field that the form now hides is ignored. */
export const labelForm: z.ZodType<Label, LabelInput> = z
  .custom<LabelInput>()
  .transform((input) => ({ ...input, [input.saltAs === 'salt' ? 'sodiumMg' : 'salt']: '' }))
  .pipe(
    z.discriminatedUnion('basis', [
      figuresForm.extend({
        basis: z.literal('per100'),
        carbs: carbsPer100Field,
        servingGrams: z.string().transform(() => null),
      }),
      figuresForm.extend({
        basis: z.literal('serving'),
        carbs: numberField(ANY_FIGURE),
        servingGrams: gramsField,
      }),
    ]),
  )
  .transform((typed, context) => {
    const label = labelSchema.parse(typed);
    checkParts(label, context);
    checkWeight(label, context);
    return label;
  });

/** Reads only the fields that decide the carbohydrate. */
export const labelCarbsForm: z.ZodType<Label, LabelInput> = z
  .custom<LabelInput>()
  .transform((input) => ({
    ...input,
    ...NO_FIGURES,
    carbs: input.carbs,
    fibre: input.style === 'us' ? input.fibre : '',
  }))
  .pipe(labelForm);
