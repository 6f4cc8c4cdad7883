import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { LookupItem, LookupReply } from '@/domain/lookup/lookupReply';
import { NUTRIENT_KEYS } from '@/domain/nutrition/nutrients';
import { useNutritionFill } from '@/hooks/catalog/nutritionFill';
import { useWording } from '@/i18n';
import { spokenFieldLabel } from '@/i18n/catalogFormat';
import { formatCalories, formatGrams, formatList } from '@/i18n/format';

import { TextPart } from './formParts';

function Match({ item }: { item: LookupItem }): ReactNode {
  const t = useWording();
  const blanks = formatList(item.unknown.map((key) => t(`common.nutrient.${key}`)));
  const doubts = [item.assumed && t('catalog.fill.unsure'), blanks && t('catalog.fill.unknown', { nutrients: blanks })]
    .filter(Boolean)
    .join(' ');
  return (
    <Column gap="none" accessible>
      <Text variant="small" strong>
        {item.text}
      </Text>
      <Text variant="small" color="quiet">
        {t('catalog.fill.match', {
          name: item.name,
          grams: formatGrams(item.grams),
          calories: formatCalories(item.kcal),
        })}
      </Text>
      {doubts ? (
        <Text variant="small" color="amber">
          {doubts}
        </Text>
      ) : null}
    </Column>
  );
}

function LookupResult({ reply: { items, unmatched } }: { reply: LookupReply }): ReactNode {
  const t = useWording();
  return (
    <>
      {unmatched.length > 0 && (
        <Banner
          tone="attention"
          title={t('catalog.fill.unmatched')}
          message={t('catalog.fill.unmatchedHint', { lines: unmatched.join('\n') })}
        />
      )}
      {items.length > 0 && (
        <Card nested>
          <Text variant="small">{t('catalog.fill.counted')}</Text>
          {items.map((item, position) => (
            <Match key={position} item={item} />
          ))}
        </Card>
      )}
    </>
  );
}

export function NutritionCard(): ReactNode {
  const t = useWording();
  const [fill, fillIn] = useNutritionFill();
  return (
    <Card title={t('catalog.recipe.nutrition')}>
      <Button
        kind="secondary"
        icon="calculator-outline"
        label={t('catalog.fill.action')}
        busy={fill.state === 'busy'}
        onPress={fillIn}
      />
      {fill.state === 'incomplete' && (
        <Banner
          tone="attention"
          message={[
            t('catalog.fill.incomplete'),
            ...fill.problems.map(({ field, message }) => `${spokenFieldLabel(field)}: ${message}`),
          ].join('\n')}
        />
      )}
      {fill.state === 'failed' && <Banner tone="error" message={fill.message} />}
      {fill.state === 'answered' && fill.toTaste.length > 0 && (
        <Banner tone="info" message={t('catalog.fill.toTaste', { names: formatList(fill.toTaste) })} />
      )}
      {fill.state === 'answered' && <LookupResult reply={fill.reply} />}
      <Row wrap>
        {NUTRIENT_KEYS.map((key) => (
          <TextPart key={key} name={key} basis={140} inputMode="decimal" />
        ))}
      </Row>
      <Text variant="small" color="quiet">
        {t('catalog.recipe.nutritionHint')}
      </Text>
    </Card>
  );
}
