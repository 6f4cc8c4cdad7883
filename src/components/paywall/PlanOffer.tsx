import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useUnlocked } from '@/hooks/entitlement';
import { buySubscription } from '@/hooks/purchases';
import { useServerAction } from '@/hooks/serverAction';
import { showNotice } from '@/hooks/undo';
import { useWording } from '@/i18n';
import type { Product } from '@/services/billing/billingService';

export function PlanOffer({ product, onBought }: { product: Product; onBought?: () => void }): ReactNode {
  const t = useWording();
  const held = useUnlocked(product.id);
  const { busy, failure, run } = useServerAction();
  const [refused, setRefused] = useState(false);
  const name = t(`paywall.${product.id}.name`);
  const buy = async (): Promise<void> => {
    const outcome = await buySubscription(product.id);
    setRefused(outcome === 'refused');
    if (outcome !== 'purchased') return;
    showNotice(t('paywall.bought', { name }));
    onBought?.();
  };
  return (
    <Card>
      <Row wrap spread>
        <Text variant="heading" level={2}>
          {name}
        </Text>
        <Text strong color="spruce">
          {t(`paywall.price.${product.period}`, { price: product.price })}
        </Text>
      </Row>
      <Text>{t(`paywall.${product.id}.benefits`)}</Text>
      {(failure || refused) && <Banner tone="error" message={failure ?? t('paywall.refused')} />}
      {held ? (
        <Banner tone="good" message={t('paywall.held')} />
      ) : (
        <Column gap="small">
          <Button
            label={t('paywall.buy')}
            spokenLabel={t('paywall.buyNamed', { name })}
            busy={busy}
            onPress={() => run(buy)}
          />
          {product.test && (
            <Text variant="small" color="quiet">
              {t('paywall.test')}
            </Text>
          )}
        </Column>
      )}
    </Card>
  );
}
