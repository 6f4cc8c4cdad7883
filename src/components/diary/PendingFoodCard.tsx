import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { LinkCard } from '@/components/ui/LinkCard';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { foodFromLookup, isOverLimit, type EatenFood } from '@/domain/diary/eatenFood';
import { replacedBy, withAmount, type PendingFood } from '@/domain/diary/pendingFood';
import { useWording } from '@/i18n';
import { formatEatenAmount, formatFoodFigures } from '@/i18n/diaryFormat';
import { formatList } from '@/i18n/format';

import { AmountEditor } from './AmountEditor';

interface PendingFoodCardProps {
  pending: PendingFood;
  onChange: (pending: PendingFood) => void;
  onRemove: () => void;
}

const describe = (food: EatenFood): string => `${formatEatenAmount(food)}: ${formatFoodFigures(food)}`;

/** A food that was found and is not saved yet: what was assumed, and the means to correct it. */
export function PendingFoodCard({ pending, onChange, onRemove }: PendingFoodCardProps): ReactNode {
  const t = useWording();
  const [choosing, setChoosing] = useState(false);
  const { food, portions } = pending;
  const alternatives = pending.candidates.filter(({ name }) => name !== food.name);
  const blanks =
    food.source === 'lookup' ? (food.unknown ?? []).map((key) => t(`common.nutrient.${key}`).toLowerCase()) : [];
  return (
    <Card title={food.name}>
      {isOverLimit(food) ? (
        <Banner tone="attention" message={t('diary.item.overLimit')} />
      ) : (
        pending.doubtful && (
          <Banner tone="attention" message={t('diary.item.doubtful')}>
            <Button
              kind="secondary"
              label={t('diary.item.confirm')}
              onPress={() => onChange({ ...pending, doubtful: false })}
            />
          </Banner>
        )
      )}
      {pending.assumed && (
        <Text variant="small" color="quiet">
          {t('diary.item.assumed')}
        </Text>
      )}
      <AmountEditor
        key={food.name}
        food={food}
        portions={portions}
        onChange={(next, readable) => onChange(withAmount(pending, next, readable))}
      />
      {blanks.length > 0 && (
        <Text variant="small" color="quiet">
          {t('diary.item.unknown', { nutrients: formatList(blanks) })}
        </Text>
      )}
      <Row wrap>
        {food.source === 'lookup' && (
          <Button
            grow
            pill
            kind="secondary"
            icon="swap-horizontal"
            label={t('diary.item.notThis')}
            spokenLabel={t('diary.item.notThisSpoken', { food: food.name })}
            onPress={() => setChoosing(true)}
          />
        )}
        <Button
          grow
          pill
          kind="secondary"
          icon="close"
          label={t('diary.item.remove')}
          spokenLabel={t('diary.item.removeSpoken', { food: food.name })}
          onPress={onRemove}
        />
      </Row>
      {choosing && (
        <Sheet title={t('diary.item.instead', { food: food.name })} onClose={() => setChoosing(false)}>
          {alternatives.length === 0 && <Text>{t('diary.item.noAlternatives')}</Text>}
          {alternatives.map((other) => (
            <LinkCard
              key={other.name}
              title={other.name}
              detail={describe(foodFromLookup(other))}
              onPress={() => {
                setChoosing(false);
                onChange(replacedBy(pending, other));
              }}
            />
          ))}
        </Sheet>
      )}
    </Card>
  );
}
