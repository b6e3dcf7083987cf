import { z } from 'zod';

import { ageOn, type Day, daySchema } from '@/domain/dates';
import { choiceField, numberField, optionalNameField, optionalNumberField } from '@/domain/fields';

export const SEXES = ['female', 'male'] as const;
export const ACTIVITIES = ['sedentary', 'light', 'moderate', 'active', 'very_active'] as const;
export const DIABETES_TYPES = ['type1', 'type2', 'gestational', 'other'] as const;

export const profileSchema = z.object({
  /** Only for the doctor's report. May be empty. */
  name: z.string(),
  sex: z.enum(SEXES),
  birthDate: daySchema,
  heightCm: z.number().positive(),
  weightKg: z.number().positive(),
  activity: z.enum(ACTIVITIES),
  diabetesType: z.enum(DIABETES_TYPES),
  /** Daily targets from the care team, which replace the calculated ones. */
  kcalTarget: z.number().positive().nullable(),
  carbsTarget: z.number().positive().nullable(),
});

export type Profile = z.infer<typeof profileSchema>;

export const bodyFields = z.object({
  sex: choiceField(z.enum(SEXES)),
  birthDate: choiceField(daySchema),
  heightCm: numberField({ min: 50, max: 250 }),
  weightKg: numberField({ min: 2, max: 350 }),
  activity: choiceField(z.enum(ACTIVITIES)),
});

const profileFields = bodyFields.extend({
  name: optionalNameField,
  diabetesType: choiceField(z.enum(DIABETES_TYPES)),
  kcalTarget: optionalNumberField({ min: 300, max: 10_000 }),
  carbsTarget: optionalNumberField({ min: 10, max: 1500 }),
});

export type Body = z.output<typeof bodyFields>;
export type ProfileInput = z.input<typeof profileFields>;

export function profileForm(today: Day): z.ZodType<Profile, ProfileInput> {
  return profileFields.extend({
    birthDate: bodyFields.shape.birthDate.refine((date) => ageOn(date, today) >= 1, 'tooYoung'),
  });
}
