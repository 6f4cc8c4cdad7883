import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { BelowFold } from '@/components/ui/BelowFold';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { BLANK_INGREDIENT, type RecipeValues } from '@/domain/catalog/entryForms';
import { sortedIngredient } from '@/domain/catalog/typedIngredient';
import { FOOD_CATEGORIES, type FoodCategory, MEAL_TYPES } from '@/domain/recipes/recipe';
import { FOOD_TAGS } from '@/domain/recipes/tags';
import { useWording } from '@/i18n';
import { tagLabel } from '@/i18n/catalogFormat';

import { ChipsPart, PartError, PickerPart, TextPart, TickPart } from './formParts';
import { NutritionCard } from './NutritionCard';
import { PhotoCard } from './PhotoCard';
import { RowsCard } from './RowsCard';
import { TagsCard } from './TagsCard';
import { Tiles } from './Tiles';

const TAG_CHOICES = ['', ...FOOD_TAGS];

function IngredientFields({ path }: { path: string }): ReactNode {
  const t = useWording();
  const name: string = useWatch({ name: `${path}.name` }) ?? '';
  const usualAisle = sortedIngredient({ ...BLANK_INGREDIENT, name }).category;
  return (
    <>
      <Row wrap>
        <TextPart name={`${path}.name`} basis={240} autoCapitalize="none" />
        {/* A number pad has no slash for "1/2". */}
        <TextPart name={`${path}.qty`} basis={100} keyboardType="numbers-and-punctuation" />
        <TextPart name={`${path}.unit`} basis={100} autoCapitalize="none" autoCorrect={false} />
      </Row>
      <Row wrap>
        <PickerPart
          name={`${path}.category`}
          values={FOOD_CATEGORIES}
          labelOf={(category) => t(`common.category.${category as FoodCategory}`)}
          assumed={usualAisle}
        />
        <PickerPart
          name={`${path}.tag`}
          values={TAG_CHOICES}
          labelOf={(tag) => (tag ? tagLabel(tag) : t('catalog.recipe.noTag'))}
        />
      </Row>
      <PartError name={`${path}.category`} />
      <PartError name={`${path}.tag`} />
    </>
  );
}

export function RecipeForm(): ReactNode {
  const t = useWording();
  const { defaultValues } = useFormContext<RecipeValues>().formState;
  return (
    <Tiles>
      <Column>
        <Card title={t('catalog.recipe.about')}>
          <TextPart name="title" />
          <TextPart name="author" hint={t('catalog.recipe.authorHint')} autoCapitalize="words" />
          <ChipsPart
            name="meal_type"
            options={MEAL_TYPES.map((value) => ({ value, label: t(`common.meal.${value}`) }))}
          />
          <TextPart name="servings" inputMode="numeric" />
          {defaultValues?.sample && (
            <TickPart name="sample" label={t('catalog.recipe.sample')} detail={t('catalog.recipe.sampleDetail')} />
          )}
        </Card>
        <BelowFold>
          <RowsCard
            name="ingredients"
            hint={t('catalog.recipe.ingredientsHint')}
            addLabel={t('catalog.recipe.addIngredient')}
            newRow={() => BLANK_INGREDIENT}
            Fields={IngredientFields}
          />
        </BelowFold>
      </Column>
      <Column>
        <BelowFold>
          <TagsCard />
          <Card title={t('catalog.recipe.method')}>
            <TextPart name="steps" multiline numberOfLines={12} hint={t('catalog.recipe.stepsHint')} />
          </Card>
          <NutritionCard />
          <PhotoCard />
        </BelowFold>
      </Column>
    </Tiles>
  );
}
