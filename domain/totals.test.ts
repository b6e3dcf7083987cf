import { carbsAlone, nutrientsSchema } from '@/domain/nutrients';
import { totalsOf } from '@/domain/totals';

test('a missing value counts as 0, and the total says how many foods lack it', () => {
  const totals = totalsOf([
    { grams: 50, nutrientsSnapshot: { ...carbsAlone(60), fibre: 4 } },
    { grams: 10, nutrientsSnapshot: carbsAlone(100) },
  ]);
  expect(totals).toMatchObject({
    carbs: { amount: 40, lacking: 0 },
    fibre: { amount: 2, lacking: 1 },
    fat: { amount: null, lacking: 2 },
  });
});

test('nothing without a carbohydrate value can be stored', () => {
  expect(nutrientsSchema.safeParse(carbsAlone(null)).success).toBe(false);
});
