import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Disclosure } from '@/components/ui/Disclosure';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { RecipeValues } from '@/domain/catalog/entryForms';
import { tagsToAdd } from '@/domain/catalog/publishChecks';
import { toggled } from '@/domain/lists/toggled';
import { FOOD_TAGS } from '@/domain/recipes/tags';
import { useWording } from '@/i18n';
import { tagLabel } from '@/i18n/catalogFormat';
import { formatList } from '@/i18n/format';

import { PartError } from './formParts';

function TagChips({ tags, onChange }: { tags: string[]; onChange: (tags: string[]) => void }): ReactNode {
  // A tag that is not ours is listed so that it can be taken off.
  const offered = [...new Set([...FOOD_TAGS, ...tags])];
  return (
    <Row wrap>
      {offered.map((tag) => (
        <Chip
          key={tag}
          label={tagLabel(tag)}
          selected={tags.includes(tag)}
          onPress={() => onChange(toggled(tags, tag))}
        />
      ))}
    </Row>
  );
}

function TagsToAdd({ tags }: { tags: string[] }): ReactNode {
  const t = useWording();
  const ingredients = useWatch<RecipeValues, 'ingredients'>({ name: 'ingredients' });
  const names = formatList(tagsToAdd({ tags, ingredients }).map(tagLabel));
  return names ? <Banner message={t('catalog.recipe.tagsToAdd', { tags: names })} /> : null;
}

export function TagsCard(): ReactNode {
  const t = useWording();
  const { value: tags, onChange } = useController<RecipeValues, 'tags'>({ name: 'tags' }).field;
  return (
    <Card title={t('catalog.field.tags')}>
      <Text variant="small" color="quiet">
        {t('catalog.recipe.tagsHint')}
      </Text>
      {tags.length > 0 && <Text strong>{formatList(tags.map(tagLabel))}</Text>}
      <TagsToAdd tags={tags} />
      <PartError name="tags" />
      <Disclosure label={t('catalog.recipe.chooseTags')}>
        <TagChips tags={tags} onChange={onChange} />
      </Disclosure>
    </Card>
  );
}
