import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import type { Subscription } from '@/domain/subscriptions/entitlement';
import { restorePurchases, useProducts } from '@/hooks/purchases';
import { useServerAction } from '@/hooks/serverAction';
import { showNotice } from '@/hooks/undo';
import { useWording } from '@/i18n';
import { formatList } from '@/i18n/format';

import { LegalLinks } from './LegalLinks';
import { PlanOffer } from './PlanOffer';

interface PlanOffersProps {
  only?: Subscription;
  /** Called after a purchase, or a restore that found something. */
  onUnlocked?: () => void;
}

export function PlanOffers({ only, onUnlocked }: PlanOffersProps): ReactNode {
  const t = useWording();
  const { products, reload } = useProducts();
  const { busy, failure, run } = useServerAction();
  const restore = async (): Promise<void> => {
    const names = (await restorePurchases()).map((id) => t(`paywall.${id}.name`));
    showNotice(names.length > 0 ? t('paywall.restored', { names: formatList(names) }) : t('paywall.nothingToRestore'));
    if (names.length > 0) onUnlocked?.();
  };

  if (products === 'loading') return <Loading />;
  if (products === 'unreachable') {
    return (
      <Banner tone="attention" icon="cloud-offline-outline" message={t('paywall.unreachable')}>
        <Button kind="secondary" label={t('common.retry')} onPress={reload} />
      </Banner>
    );
  }
  return (
    <>
      {products.length === 0 && (
        <Banner message={t('paywall.notOnSale')}>
          <Button kind="secondary" label={t('common.help')} onPress={() => router.push('/support')} />
        </Banner>
      )}
      {products
        .filter(({ id }) => !only || id === only)
        .map((product) => (
          <PlanOffer key={product.id} product={product} onBought={onUnlocked} />
        ))}
      <Text variant="small" color="quiet">
        {t('paywall.renews')}
      </Text>
      {failure && <Banner tone="error" message={failure} />}
      <Button
        kind="secondary"
        icon="refresh"
        label={t('paywall.restore')}
        spokenLabel={t('paywall.restoreSpoken')}
        busy={busy}
        onPress={() => run(restore)}
      />
      <LegalLinks />
    </>
  );
}
