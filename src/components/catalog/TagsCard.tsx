import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Disclosure } from '@/components/ui/Disclosure';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { RecipeValues } from '@/domain/catalog/entryForms';
import { missingDietTags } from '@/domain/catalog/publishChecks';
import { toggled } from '@/domain/lists/toggled';
import { FOOD_TAGS } from '@/domain/recipes/tags';
import { formatList } from '@/i18n/format';

import { PartError } from './formParts';

export function TagsCard(): ReactNode {
  const { t } = useTranslation();
  const { value: tags, onChange } = useController<RecipeValues, 'tags'>({ name: 'tags' }).field;
  const ingredients = useWatch<RecipeValues, 'ingredients'>({ name: 'ingredients' });
  const missing = [...new Set(missingDietTags({ tags, ingredients }).map(({ tag }) => tag))];
  // An imported draft can hold a tag that is not ours. It is listed so that it can be taken off.
  const offered = [...new Set([...FOOD_TAGS, ...tags])];
  const nameOf = (tag: string): string => {
    const known = FOOD_TAGS.find((candidate) => candidate === tag);
    return known ? t(`common.tag.${known}`) : tag;
  };

  return (
    <Card title={t('catalog.field.tags')}>
      <Text variant="small" color="quiet">
        {t('catalog.recipe.tagsHint')}
      </Text>
      {tags.length > 0 && <Text strong>{formatList(tags.map(nameOf))}</Text>}
      {missing.length > 0 && (
        <Banner tone="attention" message={t('catalog.recipe.missingTags', { tags: formatList(missing.map(nameOf)) })}>
          <Button
            kind="secondary"
            label={t('catalog.recipe.addMissingTags')}
            onPress={() => onChange([...tags, ...missing])}
          />
        </Banner>
      )}
      <PartError name="tags" />
      <Disclosure label={t('catalog.recipe.chooseTags')}>
        <Row wrap>
          {offered.map((tag) => (
            <Chip
              key={tag}
              label={nameOf(tag)}
              selected={tags.includes(tag)}
              onPress={() => onChange(toggled(tags, tag))}
            />
          ))}
        </Row>
      </Disclosure>
    </Card>
  );
}
