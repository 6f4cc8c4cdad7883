import type { ReactNode } from 'react';

import { useWording } from '@/i18n';

import { Button } from './Button';
import { Row } from './Layout';
import { Overlay, type OverlayProps } from './Overlay';

/** A panel from the bottom, open while it is mounted. `footer` is a button to stand beside Close. */
export function Sheet({ footer, ...rest }: Omit<OverlayProps, 'position'>): ReactNode {
  const t = useWording();
  const buttons = (
    <Row wrap>
      <Button grow kind="secondary" label={t('common.close')} onPress={rest.onClose} />
      {footer}
    </Row>
  );
  return <Overlay position="bottom" footer={buttons} {...rest} />;
}
