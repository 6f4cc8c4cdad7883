import type { ReactNode } from 'react';

import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { localDateOf } from '@/domain/dates/localDate';
import { SUBSCRIPTIONS } from '@/domain/subscriptions/entitlement';
import type { MemberDetails } from '@/domain/support/inbox';
import { useWording } from '@/i18n';
import { formatDate, formatList } from '@/i18n/format';
import { useClockStore } from '@/stores/clock';

export function MemberFacts({ email, entitlement, app_version }: MemberDetails): ReactNode {
  const t = useWording();
  const now = useClockStore((state) => state.minute);
  const held = SUBSCRIPTIONS.flatMap((subscription) => {
    const end = entitlement[subscription];
    if (end === null) return [];
    return t(end > now ? 'inbox.member.until' : 'inbox.member.ended', {
      name: t(`inbox.member.${subscription}`),
      day: formatDate(localDateOf(end), 'full'),
    });
  });
  return (
    <Column gap="none">
      <Text variant="small" strong selectable>
        {email}
      </Text>
      <Text variant="small" color="quiet">
        {t('inbox.member.subscriptions', { list: formatList(held) || t('inbox.member.none') })}
      </Text>
      <Text variant="small" color="quiet">
        {t('inbox.member.app', { version: app_version ?? t('inbox.member.unknownApp') })}
      </Text>
    </Column>
  );
}
