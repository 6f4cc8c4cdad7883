import type { ReactNode } from 'react';

import { DietFields, DislikeFields } from '@/components/profile/FoodChoiceFields';
import type { ProfileFigures } from '@/components/profile/profileForm';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Recipe } from '@/domain/recipes/recipe';
import { usePlanActions } from '@/hooks/plans/planActions';
import { useMarkedRecipes } from '@/hooks/plans/planViews';
import { editProfile } from '@/hooks/profile';
import { offerUndo, showNotice } from '@/hooks/undo';
import { useWording } from '@/i18n';

import { ProfileEditor } from './ProfileEditor';

function MarkedRecipes({ mark }: { mark: 'disliked' | 'favorite' }): ReactNode {
  const t = useWording();
  const recipes = useMarkedRecipes(mark);
  const { markRecipe } = usePlanActions();
  if (recipes.length === 0) return null;
  const takeBack = ({ id, title }: Recipe): void =>
    offerUndo(t('settings.dislikes.takenBack', { title }), markRecipe(id, null).undo);
  return (
    <Card title={t(`settings.dislikes.${mark}Recipes`)}>
      {recipes.map((recipe) => (
        <Row key={recipe.id} wrap spread>
          <Text>{recipe.title}</Text>
          <Button
            pill
            kind="secondary"
            label={t('settings.dislikes.takeBack')}
            spokenLabel={t('settings.dislikes.takeBackSpoken', { title: recipe.title })}
            onPress={() => takeBack(recipe)}
          />
        </Row>
      ))}
    </Card>
  );
}

export function DislikesScreen(): ReactNode {
  const t = useWording();
  const save = ({ diet_flags, disliked_tags, disliked_foods }: ProfileFigures): void => {
    editProfile({ diet_flags, disliked_tags, disliked_foods });
    showNotice(t('settings.dislikes.saved'));
  };
  return (
    <ProfileEditor title={t('settings.dislikes.title')} onSave={save}>
      <Text variant="heading" level={2}>
        {t('onboarding.diet.title')}
      </Text>
      <DietFields />
      <BelowFold>
        <Text variant="heading" level={2}>
          {t('onboarding.dislikes.title')}
        </Text>
        <DislikeFields />
        <MarkedRecipes mark="disliked" />
        <MarkedRecipes mark="favorite" />
      </BelowFold>
    </ProfileEditor>
  );
}
