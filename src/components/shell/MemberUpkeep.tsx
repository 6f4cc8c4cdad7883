import type { ReactNode } from 'react';

import { useEntitlementUpkeep } from '@/hooks/entitlement';
import { useHealthUpkeep } from '@/hooks/health/healthSync';
import { usePlanUpkeep } from '@/hooks/plans/planUpkeep';
import { useOptionalProfile, useTargetsUpkeep } from '@/hooks/profile';
import { useSession } from '@/hooks/session';

function Upkeep(): null {
  useEntitlementUpkeep();
  useTargetsUpkeep();
  usePlanUpkeep();
  useHealthUpkeep();
  return null;
}

/** Keeps an onboarded member's subscriptions, targets, plan and health data current, whichever screens are open. */
export function MemberUpkeep(): ReactNode {
  const { status, rowsReady } = useSession();
  const profile = useOptionalProfile();
  return status === 'signedIn' && rowsReady && profile ? <Upkeep /> : null;
}
