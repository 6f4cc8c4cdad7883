import type { ReactNode } from 'react';

import { FoodPicture } from '@/components/ui/FoodPicture';
import type { Recipe } from '@/domain/recipes/recipe';
import { useLook } from '@/theme/look';

/** The picture beside a dish's name. It shrinks, and then goes, as the name needs the room. */
export function DishPicture({ recipe }: { recipe: Recipe }): ReactNode {
  const { cramped, narrow } = useLook();
  if (cramped) return null;
  return <FoodPicture name={recipe.title} imageUrl={recipe.image_url} size={narrow ? 52 : 72} />;
}
