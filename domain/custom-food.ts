import { z } from 'zod';

import { foodSchema } from '@/domain/food';

export const customFoodSchema = foodSchema.extend({
  /** What the person typed, from which the figures per 100 g were worked out. */
  definition: z.json(),
  createdAt: z.number(),
});

export type CustomFood = z.infer<typeof customFoodSchema>;
