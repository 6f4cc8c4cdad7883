import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { EmptyState, Loading } from '@/components/ui/States';
import type { Subscription } from '@/domain/subscriptions/entitlement';
import { useEntitlementPending, useRenewalUnconfirmed, useSubscriptionEnd, useUnlocked } from '@/hooks/entitlement';
import { useWording } from '@/i18n';

import { PlanOffers } from './PlanOffers';

interface LockedProps {
  needs: Subscription;
  /** Opens it to everyone, and keeps the children mounted when that changes. */
  free?: boolean;
  children: ReactNode;
}

/** Shows its children to a subscriber, and the paywall for that subscription to anyone else. */
export function Locked({ needs, free, children }: LockedProps): ReactNode {
  const t = useWording();
  const unlocked = useUnlocked(needs);
  const pending = useEntitlementPending();
  const unconfirmed = useRenewalUnconfirmed(needs);
  const lapsed = useSubscriptionEnd(needs) !== null;
  if (unlocked || free) return children;
  if (pending) return <Loading />;
  if (unconfirmed) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('paywall.unconfirmed.title')}
        message={t('paywall.unconfirmed.message')}
      />
    );
  }
  return (
    <>
      <Banner
        icon="lock-closed-outline"
        title={t(`paywall.${needs}.lockedTitle`)}
        message={t(lapsed ? 'paywall.lapsed' : `paywall.${needs}.lockedMessage`)}
      />
      <PlanOffers only={needs} />
    </>
  );
}
