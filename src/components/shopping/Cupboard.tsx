import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { Text } from '@/components/ui/Text';
import { declineStaples, setStaples, useStaplesToOffer } from '@/hooks/shopping/staples';
import { useWording } from '@/i18n';
import { formatList } from '@/i18n/format';

import { LineRow, type LinesProps } from './LineRow';

/** The folded group of foods that the member always has, or an offer to start it. */
export function Cupboard({ list, onOpen }: LinesProps): ReactNode {
  const t = useWording();
  const offered = useStaplesToOffer(list);
  if (offered.length > 0) {
    return (
      <Card title={t('shopping.cupboard.offer')}>
        <Text>{t('shopping.cupboard.offerHint', { foods: formatList(offered.map(({ name }) => name)) })}</Text>
        <Button kind="secondary" label={t('shopping.cupboard.accept')} onPress={() => setStaples(offered, true)} />
        <Button kind="quiet" label={t('shopping.cupboard.decline')} onPress={declineStaples} />
      </Card>
    );
  }
  if (list.cupboard.length === 0) return null;
  return (
    <Disclosure label={t('shopping.cupboard.folded', { count: list.cupboard.length })}>
      <Text variant="small" color="quiet">
        {t('shopping.cupboard.hint')}
      </Text>
      {list.cupboard.map((line) => (
        <LineRow key={line.id} list={list} line={line} onOpen={onOpen} />
      ))}
    </Disclosure>
  );
}
