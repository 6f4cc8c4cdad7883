import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Pinned } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { TextSizeChoice } from '@/components/ui/TextSizeChoice';
import { useWording } from '@/i18n';
import { SPACE } from '@/theme/tokens';

export function TextSizeButton(): ReactNode {
  const t = useWording();
  const [open, setOpen] = useState(false);
  const title = t('common.textSize.title');
  return (
    <>
      <Pinned>
        <Button
          pill
          grow
          kind="secondary"
          icon="text"
          label={title}
          style={{ paddingHorizontal: SPACE.small }}
          onPress={() => setOpen(true)}
        />
      </Pinned>
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <TextSizeChoice />
        </Sheet>
      )}
    </>
  );
}
