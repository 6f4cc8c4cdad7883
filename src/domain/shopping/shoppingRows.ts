import { z } from 'zod';

import { localDateSchema } from '@/domain/dates/localDate';
import { foodCategorySchema } from '@/domain/recipes/recipe';

export const shoppingRowSchemas = {
  shopping_item: z.object({ date: localDateSchema, name: z.string().min(1).max(120), category: foodCategorySchema }),
};
