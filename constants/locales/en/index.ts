import { common } from '@/constants/locales/en/common';
import { customFoodProblems, customFoods } from '@/constants/locales/en/custom-foods';
import { data } from '@/constants/locales/en/data';
import { diary } from '@/constants/locales/en/diary';
import { dose } from '@/constants/locales/en/dose';
import { foods } from '@/constants/locales/en/foods';
import { guide } from '@/constants/locales/en/guide';
import { premium } from '@/constants/locales/en/premium';
import { profile } from '@/constants/locales/en/profile';
import { report } from '@/constants/locales/en/report';

export const en = {
  ...common,
  ...customFoods,
  ...data,
  ...diary,
  ...dose,
  ...foods,
  ...guide,
  ...premium,
  ...profile,
  ...report,
  problems: { ...common.problems, ...customFoodProblems },
};
