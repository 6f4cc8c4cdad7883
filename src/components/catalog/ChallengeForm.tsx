import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Banner } from '@/components/ui/Banner';
import { BelowFold } from '@/components/ui/BelowFold';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { entryState } from '@/domain/catalog/entries';
import type { ChallengeValues } from '@/domain/catalog/entryForms';
import { useFreshStaffList, useStaffExercises } from '@/hooks/catalog/staffLists';
import { useWording } from '@/i18n';

import { PartError, PickerPart, TextPart } from './formParts';
import { LoadFailure } from './LoadFailure';
import { RowsCard } from './RowsCard';

function TaskFields({ path }: { path: string }): ReactNode {
  const t = useWording();
  const { setValue } = useFormContext();
  const exercises = useStaffExercises();
  const chosen = exercises.get(useWatch({ name: `${path}.exercise_id` }));
  const offered = [...exercises.values()].filter((exercise) => !exercise.archived || exercise === chosen);
  return (
    <>
      <PickerPart
        name={`${path}.exercise_id`}
        values={offered.map(({ id }) => id)}
        labelOf={(id) => exercises.get(id)?.name ?? id}
        onChosen={(id) => {
          const next = exercises.get(id);
          if (next && next.unit !== chosen?.unit) setValue(`${path}.amount`, String(next.default_amount));
        }}
      />
      <PartError name={`${path}.exercise_id`} />
      <Row wrap>
        <TextPart name={`${path}.day`} basis={100} inputMode="numeric" />
        <TextPart
          name={`${path}.amount`}
          label={chosen && t(`catalog.exercise.unit.${chosen.unit}`)}
          basis={130}
          inputMode="numeric"
        />
      </Row>
    </>
  );
}

export function ChallengeForm(): ReactNode {
  const t = useWording();
  const { getValues } = useFormContext<ChallengeValues>();
  const { rows } = useFreshStaffList('exercises');
  return (
    <>
      <LoadFailure kind="exercises" />
      {rows?.every(({ entry }) => entryState(entry) !== 'published') && (
        <Banner tone="attention" message={t('catalog.challenge.noExercises')} />
      )}
      <Card>
        <TextPart name="title" />
        <TextPart name="days" inputMode="numeric" />
      </Card>
      <BelowFold>
        <RowsCard
          name="tasks"
          hint={t('catalog.challenge.tasksHint')}
          addLabel={t('catalog.challenge.addTask')}
          newRow={() => ({ day: getValues('tasks').at(-1)?.day ?? '1', exercise_id: '', amount: '' })}
          Fields={TaskFields}
        />
      </BelowFold>
    </>
  );
}
