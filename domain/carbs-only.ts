import { z } from 'zod';

import { servingForm } from '@/domain/amount-input';
import { carbsOnlyServing, type Serving } from '@/domain/entry';
import { gramsField, optionalNameField } from '@/domain/fields';
import { SERVING_ID } from '@/domain/food';
import { labelCarbsForm, type LabelInput, labelNutrients, labelPortions } from '@/domain/label';

export const CARBS_SOURCES = ['known', 'label'] as const;
export const EATEN_MEASURES = ['servings', 'grams'] as const;

/** Each measure has its own text, so that 2 servings can never be read as 2 g. */
export type CarbsOnlyInput = {
  source: (typeof CARBS_SOURCES)[number];
  name: string;
  carbs: string;
  label: LabelInput;
  measure: (typeof EATEN_MEASURES)[number];
  eaten: Record<(typeof EATEN_MEASURES)[number], string>;
};

const fieldsForm = z.discriminatedUnion('source', [
  z.object({ source: z.literal('known'), name: optionalNameField, carbs: gramsField }),
  z.object({
    source: z.literal('label'),
    name: optionalNameField,
    label: labelCarbsForm,
    measure: z.enum(EATEN_MEASURES),
    eaten: z.custom<CarbsOnlyInput['eaten']>(),
  }),
]);

export function carbsOnlyForm(servingWord: string): z.ZodType<Serving, CarbsOnlyInput> {
  return z
    .custom<CarbsOnlyInput>()
    .transform((input): z.input<typeof fieldsForm> => input)
    .pipe(fieldsForm)
    .transform((typed, context) => {
      if (typed.source === 'known') return carbsOnlyServing(typed.name, typed.carbs);
      const { eaten, label, name } = typed;
      const measure = label.servingGrams === null ? 'grams' : typed.measure;
      const serving = servingForm(
        carbsOnlyServing(name, 100, labelNutrients(label).carbs),
        labelPortions(label, servingWord),
      ).safeParse({
        portionId: measure === 'servings' ? SERVING_ID : null,
        quantity: eaten[measure],
      });
      for (const issue of serving.error?.issues ?? [])
        context.addIssue({ ...issue, path: ['eaten', measure] });
      return serving.data ?? z.NEVER;
    });
}
