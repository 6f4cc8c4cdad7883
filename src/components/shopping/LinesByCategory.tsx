import type { ReactNode } from 'react';

import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { byCategory } from '@/domain/shopping/shoppingList';
import { useFirstRows } from '@/hooks/firstFrame';
import { showTicked, useHiddenIds } from '@/hooks/shopping/hiddenLines';
import { useWording } from '@/i18n';

import { LineRow, type LinesProps } from './LineRow';

const FIRST_LINES = 5;

export function LinesByCategory({ list, onOpen }: LinesProps): ReactNode {
  const t = useWording();
  const hiddenIds = useHiddenIds(list);
  const groups = byCategory(list.lines.filter(({ id }) => !hiddenIds.includes(id)));
  const drawn = useFirstRows(groups, ({ lines }) => lines, FIRST_LINES);
  return (
    <>
      {drawn.map(([{ category }, lines]) => (
        <Column key={category} gap="small" role="group" aria-label={t(`common.category.${category}`)}>
          <Text variant="heading" level={2}>
            {t(`common.category.${category}`)}
          </Text>
          {lines.map((line) => (
            <LineRow key={`${list.week.first} ${line.id}`} list={list} line={line} onOpen={onOpen} />
          ))}
        </Column>
      ))}
      {hiddenIds.length > 0 && (
        <BelowFold>
          <Button
            kind="quiet"
            label={t('shopping.count.showHidden', { count: hiddenIds.length })}
            onPress={showTicked}
          />
        </BelowFold>
      )}
    </>
  );
}
