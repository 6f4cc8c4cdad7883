import type { ReactNode } from 'react';

import { BelowFold } from '@/components/ui/BelowFold';
import { Card } from '@/components/ui/Card';
import { FOCUS_AREAS, exerciseSchema } from '@/domain/workouts/exercise';
import { useWording } from '@/i18n';

import { ChipsPart, TextPart, TickPart } from './formParts';
import { PhotoCard } from './PhotoCard';
import { Tiles } from './Tiles';

export function ExerciseForm(): ReactNode {
  const t = useWording();
  const focusAreas = FOCUS_AREAS.map((value) => ({ value, label: t(`catalog.exercise.focus.${value}`) }));
  const units = exerciseSchema.shape.unit.options.map((value) => ({
    value,
    label: t(`catalog.exercise.unit.${value}`),
  }));
  return (
    <Tiles>
      <Card>
        <TextPart name="name" />
        <ChipsPart name="focus" options={focusAreas} />
        <ChipsPart name="unit" options={units} />
        <TextPart name="default_amount" inputMode="numeric" />
        <BelowFold>
          <TextPart name="description" multiline numberOfLines={8} hint={t('catalog.exercise.descriptionHint')} />
          <TickPart name="gentle" label={t('catalog.exercise.gentle')} detail={t('catalog.exercise.gentleDetail')} />
        </BelowFold>
      </Card>
      <BelowFold>
        <PhotoCard />
      </BelowFold>
    </Tiles>
  );
}
