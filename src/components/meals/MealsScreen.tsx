import { useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { Locked } from '@/components/paywall/Locked';
import { TabScreen } from '@/components/shell/TabScreen';
import { BelowFold } from '@/components/ui/BelowFold';
import { Column, Pinned, Row } from '@/components/ui/Layout';
import type { LocalDate } from '@/domain/dates/localDate';
import { useChosenDate } from '@/hooks/meals/chosenDate';
import { useDayPlan } from '@/hooks/plans/planViews';
import { useWording } from '@/i18n';
import { spokenDay } from '@/i18n/mealsFormat';
import { useLook } from '@/theme/look';

import { DayFit } from './DayFit';
import { DayLinks } from './DayLinks';
import { DayMeals } from './DayMeals';
import { DayPicker } from './DayPicker';
import { DayTotals } from './DayTotals';
import { PlanChanges } from './PlanChanges';
import { PlanNotices } from './PlanNotices';
import { RecipesUnavailable, UnplannedDay } from './PlanStates';
import { ReadAloudButton } from './ReadAloudButton';
import { TextSizeButton } from './TextSizeButton';

export function MealsScreen(): ReactNode {
  const t = useWording();
  const page = useRef<ScrollView>(null);
  return (
    <TabScreen title={t('meals.title')} scrollRef={page}>
      <Locked needs="general">
        <ChosenDay scrollToTop={() => page.current?.scrollTo({ y: 0, animated: false })} />
      </Locked>
    </TabScreen>
  );
}

function ChosenDay({ scrollToTop }: { scrollToTop: () => void }): ReactNode {
  const { narrow } = useLook();
  const { date, choose } = useChosenDate();
  const { status, reload, day } = useDayPlan(date);
  const plannedDay = status === 'ready' && day.planned ? day : undefined;
  const showDay = (shown: LocalDate): void => {
    choose(shown);
    scrollToTop();
  };
  // Where room is short, good news waits until after the meals.
  const fitComesLast = narrow && day.verdict.fits && !day.canFitRest;
  const fit = plannedDay && <DayFit day={plannedDay} />;
  return (
    <Column>
      <DayPicker date={date} onChoose={choose} />
      {!fitComesLast && fit}
      <Row wrap>
        <Pinned>{plannedDay && <ReadAloudButton grow subject={date} lines={() => spokenDay(plannedDay)} />}</Pinned>
        <TextSizeButton />
      </Row>
      <PlanNotices />
      {plannedDay ? (
        <DayMeals day={plannedDay} />
      ) : status === 'ready' ? (
        <UnplannedDay date={date} />
      ) : (
        <RecipesUnavailable status={status} reload={reload} />
      )}
      <BelowFold subject={date}>
        {fitComesLast && fit}
        <DayLinks date={date} />
        {plannedDay && <DayTotals day={plannedDay} />}
        {plannedDay && <PlanChanges day={plannedDay} showDay={showDay} />}
      </BelowFold>
    </Column>
  );
}
