import type { ReactNode } from 'react';

import { Bar } from './Bar';
import { FigureRow } from './FigureRow';
import { Column } from './Layout';

interface FigureBarProps {
  name: string;
  amount: string;
  share: number;
  /** Draws the bar amber. The amount must say why. */
  over?: boolean;
}

export function FigureBar({ name, amount, share, over }: FigureBarProps): ReactNode {
  return (
    <Column gap="tiny">
      <FigureRow name={name} amount={amount} />
      <Bar share={share} color={over ? 'amber' : 'olive'} />
    </Column>
  );
}
