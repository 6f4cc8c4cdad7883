import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useServerConfig } from '@/hooks/session';
import { useWording } from '@/i18n';

/** The operator's own pages, where the server names them. */
export function LegalLinks(): ReactNode {
  const t = useWording();
  const config = useServerConfig();
  const links = (['terms', 'privacy'] as const).flatMap((page) => {
    const url = config?.[`${page}_url`];
    return url ? (
      <Button
        key={page}
        grow
        kind="quiet"
        role="link"
        label={t(`paywall.${page}`)}
        onPress={() => Linking.openURL(url)}
      />
    ) : (
      []
    );
  });
  return links.length > 0 && <Row wrap>{links}</Row>;
}
