import { useState, type ReactNode } from 'react';

import { Button } from './Button';
import { Column } from './Layout';

interface DisclosureProps {
  label: string;
  spokenLabel?: string;
  children: ReactNode;
}

/** Keeps rarer things folded away until they are asked for. */
export function Disclosure({ label, spokenLabel, children }: DisclosureProps): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <Column gap="small">
      <Button
        pill
        kind="quiet"
        icon={open ? 'chevron-up' : 'chevron-down'}
        label={label}
        spokenLabel={spokenLabel}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open && children}
    </Column>
  );
}
