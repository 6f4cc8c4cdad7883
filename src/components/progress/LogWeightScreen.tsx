import { useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { DayChoice } from '@/components/diary/DayChoice';
import { Banner } from '@/components/ui/Banner';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DiscardGuard, useSaveAndLeave } from '@/components/ui/DiscardGuard';
import { Field } from '@/components/ui/Field';
import { Screen } from '@/components/ui/Screen';
import { typeStyle } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/dates/localDate';
import { weightIn } from '@/domain/profile/bodyUnits';
import { readWeightKg, typedWeightRange } from '@/domain/profile/profileAnswers';
import { isSurprisingWeight } from '@/domain/progress/weightJump';
import { useCurrentWeightKg, useUnits } from '@/hooks/profile';
import { setWeight } from '@/hooks/progress/weights';
import { useRow } from '@/hooks/rows';
import { todayNow, useToday } from '@/hooks/today';
import { useWording } from '@/i18n';
import { formatBodyWeight, formatDayFrom, formatNumberProblem } from '@/i18n/format';
import { announce } from '@/services/screenReader';
import { stylesFrom } from '@/theme/look';

import { WeightHistory } from './WeightHistory';

export function LogWeightScreen(): ReactNode {
  const t = useWording();
  const styles = useStyles();
  const units = useUnits();
  const today = useToday();
  const latestKg = useCurrentWeightKg();
  const scroller = useRef<ScrollView>(null);
  // Until they are set, the day follows the clock and the field shows what that day holds.
  const [chosenDate, setChosenDate] = useState<LocalDate>();
  const [typed, setTyped] = useState<string>();
  const [error, setError] = useState<string>();
  const [doubt, setDoubt] = useState<string>();
  const saveAndLeave = useSaveAndLeave();
  const date = chosenDate ?? today;
  const logged = useRow('weight_log', date);
  const text = typed ?? (logged ? String(weightIn(units, logged.kg)) : '');

  const type = (value: string | undefined): void => {
    setTyped(value);
    setError(undefined);
    setDoubt(undefined);
  };
  const showField = (): void => scroller.current?.scrollTo({ y: 0 });
  const save = (): void => {
    const { value, problem } = readWeightKg(text, units, logged ? [logged.kg, latestKg] : [latestKg]);
    if (problem) {
      showField();
      return setError(formatNumberProblem(problem, typedWeightRange(units)));
    }
    if (isSurprisingWeight(value, latestKg) && value !== logged?.kg && !doubt) {
      showField();
      return setDoubt(
        t('progress.log.surprising', {
          weight: formatBodyWeight(value, units),
          last: formatBodyWeight(latestKg, units),
        }),
      );
    }
    saveAndLeave(() => setWeight(chosenDate ?? todayNow(), value));
  };
  const remove = (): void => {
    setWeight(date, null);
    type(undefined);
  };
  const openEarlier = (day: LocalDate): void => {
    setChosenDate(day);
    type(undefined);
    showField();
    announce(formatDayFrom(today, day));
  };

  return (
    <Screen
      title={t('progress.log.title')}
      scrollRef={scroller}
      footer={<Button label={t('progress.log.save')} onPress={save} />}
    >
      <Card>
        <DayChoice value={date} onChange={setChosenDate} />
        <Field
          selectTextOnFocus
          label={t(`progress.log.field.${units}`)}
          hint={t(logged ? 'progress.log.replaces' : 'progress.log.last', {
            weight: formatBodyWeight(logged?.kg ?? latestKg, units),
          })}
          inputMode="decimal"
          inputStyle={styles.figure}
          value={text}
          error={error}
          onChangeText={type}
          onSubmitEditing={save}
        />
        {doubt && <Banner announced tone="attention" message={doubt} />}
        {logged && <Button kind="danger" icon="trash-outline" label={t('progress.log.delete')} onPress={remove} />}
      </Card>
      <BelowFold>
        <WeightHistory onChoose={openEarlier} />
      </BelowFold>
      <DiscardGuard unsaved={Boolean(typed)} />
    </Screen>
  );
}

const useStyles = stylesFrom(({ textScale }) => {
  const { fontSize, fontFamily } = typeStyle('title', textScale);
  return { figure: { fontSize, fontFamily } };
});
