import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/FigureRow';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { shouldAskDoctor } from '@/domain/profile/goalWeight';
import type { Units } from '@/domain/profile/profile';
import { targetsFor, type BodyFigures } from '@/domain/targets/dailyTargets';
import { useWording } from '@/i18n';
import { formatNumber, formatNutrient, formatWater } from '@/i18n/format';
import { explainCalorieTarget } from '@/i18n/targetsFormat';

const LINES = [
  ['carbs_g', 'atMost'],
  ['protein_g', 'about'],
  ['fat_g', 'about'],
  ['sugar_g', 'atMost'],
  ['cholesterol_mg', 'atMost'],
] as const;

export function TargetsSummary({ body, units }: { body: BodyFigures; units: Units }): ReactNode {
  const t = useWording();
  const targets = targetsFor(body);
  return (
    <>
      <Card>
        <Column accessible gap="none">
          <Text variant="figure" color="spruce" centered>
            {formatNumber(targets.kcal)}
          </Text>
          <Text color="quiet" centered>
            {t('onboarding.targets.perDay')}
          </Text>
        </Column>
        <Card nested>
          {LINES.map(([nutrient, bound]) => (
            <FigureRow
              key={nutrient}
              name={t(`common.nutrient.${nutrient}`)}
              amount={t(`onboarding.targets.${bound}`, { amount: formatNutrient(nutrient, targets[nutrient]) })}
            />
          ))}
          <FigureRow
            name={t('common.nutrient.water')}
            amount={t('onboarding.targets.about', { amount: formatWater(targets.water_ml, units) })}
          />
        </Card>
      </Card>
      {shouldAskDoctor(body) && <Banner message={t('onboarding.targets.doctor')} />}
      <Card title={t('onboarding.targets.how')}>
        <Text>{explainCalorieTarget(body, units).join(' ')}</Text>
        <Text>{t('onboarding.targets.split')}</Text>
        <Text variant="small" color="quiet">
          {t('onboarding.targets.source')}
        </Text>
      </Card>
    </>
  );
}
