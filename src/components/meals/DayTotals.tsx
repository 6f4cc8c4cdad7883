import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { FigureBar } from '@/components/ui/FigureBar';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Nutrients } from '@/domain/nutrition/nutrients';
import type { DayView } from '@/domain/plans/planViews';
import { useTargetsChange } from '@/hooks/meals/targetsNotice';
import { useTargets } from '@/hooks/profile';
import { useWording } from '@/i18n';
import { formatOfTarget, joinSentences } from '@/i18n/mealsFormat';

const MAIN_FIGURES = ['kcal', 'carbs_g'] as const;
const OTHER_FIGURES = ['protein_g', 'fat_g', 'sugar_g', 'cholesterol_mg'] as const;

export function DayTotals({ day }: { day: DayView }): ReactNode {
  const { totals, countsOtherFood, otherFood } = day;
  const t = useWording();
  const change = useTargetsChange();
  return (
    <Card title={t('meals.totals.title')}>
      {otherFood && (
        <Text variant="small" color="quiet">
          {t(countsOtherFood ? 'meals.totals.withOtherFood' : 'meals.fit.withoutOtherFood')}
        </Text>
      )}
      <AgainstTargets figures={MAIN_FIGURES} totals={totals} />
      <Disclosure label={t('meals.totals.all')}>
        <AgainstTargets figures={OTHER_FIGURES} totals={totals} />
        <Text variant="small" color="quiet">
          {joinSentences([t('meals.totals.limits'), change.message])}
        </Text>
      </Disclosure>
    </Card>
  );
}

interface AgainstTargetsProps {
  figures: typeof MAIN_FIGURES | typeof OTHER_FIGURES;
  totals: Nutrients;
}

function AgainstTargets({ figures, totals }: AgainstTargetsProps): ReactNode {
  const t = useWording();
  const targets = useTargets();
  return (
    <Column>
      {figures.map((key) => (
        <FigureBar
          key={key}
          name={t(`common.nutrient.${key}`)}
          amount={formatOfTarget(key, totals[key], targets[key])}
          share={totals[key] / targets[key]}
        />
      ))}
    </Column>
  );
}
