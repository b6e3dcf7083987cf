import { ageOn, type Day } from '@/domain/dates';
import { exact } from '@/domain/exact';
import type { Body, Profile } from '@/domain/profile';
import { ADULT_ESTIMATE_AGE } from '@/domain/thresholds';

export const RING_KEYS = ['carbs', 'kcal', 'protein', 'fat'] as const;
export type Targets = Record<(typeof RING_KEYS)[number], number | null>;

const ACTIVITY_FACTORS: Record<Body['activity'], number> = {
  sedentary: 1.2,
  light: 1.375,
  moderate: 1.55,
  active: 1.725,
  very_active: 1.9,
};

/** Mifflin–St Jeor times the activity factor, to 10 kcal. Null where that is not above zero. */
export function energyRequirement(body: Body, today: Day): number | null {
  const kcal = exact(body.weightKg)
    .mul(10)
    .add(exact(body.heightCm).mul(exact(6.25)))
    .sub(5 * ageOn(body.birthDate, today))
    .add(body.sex === 'male' ? 5 : -161)
    .mul(exact(ACTIVITY_FACTORS[body.activity]))
    .roundTo(10)
    .valueOf();
  return kcal > 0 ? kcal : null;
}

export function targetsOf(profile: Profile, today: Day): Targets {
  const kcal = profile.kcalTarget ?? energyRequirement(profile, today);
  const grams = (percent: number, kcalPerGram: number): number | null =>
    kcal === null ? null : (kcal * percent) / 100 / kcalPerGram;
  return {
    carbs: profile.carbsTarget ?? grams(50, 4),
    kcal,
    protein: grams(15, 4),
    fat: grams(30, 9),
  };
}

/** The formula was derived from adults who were not pregnant. */
export function isAdultEstimate(
  {
    birthDate,
    diabetesType,
  }: { birthDate: Day | null; diabetesType: Profile['diabetesType'] | null },
  today: Day,
): boolean {
  return (
    diabetesType === 'gestational' ||
    (birthDate !== null && ageOn(birthDate, today) < ADULT_ESTIMATE_AGE)
  );
}
