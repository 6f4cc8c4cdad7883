import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useReadAloud } from '@/hooks/meals/readAloud';
import { useWording } from '@/i18n';
import { SPACE } from '@/theme/tokens';

interface ReadAloudButtonProps {
  /** The voice stops when this changes. */
  subject: string;
  lines: () => string[];
  grow?: boolean;
}

export function ReadAloudButton({ subject, lines, grow }: ReadAloudButtonProps): ReactNode {
  const t = useWording();
  const { reading, read, stop } = useReadAloud(subject);
  return (
    <Button
      pill
      grow={grow}
      kind={reading ? 'primary' : 'secondary'}
      icon={reading ? 'stop' : 'volume-high-outline'}
      label={t(reading ? 'meals.readAloud.stop' : 'meals.readAloud.start')}
      style={grow && { paddingHorizontal: SPACE.small }}
      onPress={reading ? stop : () => read(lines())}
    />
  );
}
