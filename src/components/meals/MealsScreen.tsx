import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { Locked } from '@/components/paywall/Locked';
import { TabScreen } from '@/components/shell/TabScreen';
import { BelowFold } from '@/components/ui/BelowFold';
import { Column, Row } from '@/components/ui/Layout';
import type { LocalDate } from '@/domain/dates/localDate';
import { useChosenDate } from '@/hooks/meals/chosenDate';
import { useDayPlan } from '@/hooks/plans/planViews';
import { spokenDay } from '@/i18n/mealsFormat';

import { DayFit } from './DayFit';
import { DayHeading } from './DayHeading';
import { DayLinks } from './DayLinks';
import { DayMeals } from './DayMeals';
import { DayTotals } from './DayTotals';
import { PlanChanges } from './PlanChanges';
import { PlanNotices } from './PlanNotices';
import { RecipesUnavailable, UnplannedDay } from './PlanStates';
import { ReadAloudButton } from './ReadAloudButton';
import { TextSizeButton } from './TextSizeButton';
import { WeekStrip } from './WeekStrip';

export function MealsScreen(): ReactNode {
  const { t } = useTranslation();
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
  const { date, drawnDate, choose } = useChosenDate();
  const showDay = (shown: LocalDate): void => {
    choose(shown);
    scrollToTop();
  };
  return (
    <>
      <WeekStrip date={date} onChoose={choose} />
      <Column>
        <DayHeading date={date} onChoose={choose} />
        <DayPlan date={drawnDate} showDay={showDay} />
      </Column>
    </>
  );
}

function DayPlan({ date, showDay }: { date: LocalDate; showDay: (date: LocalDate) => void }): ReactNode {
  const { status, reload, day } = useDayPlan(date);
  const plannedDay = status === 'ready' && day.planned ? day : undefined;
  return (
    <>
      {plannedDay && <DayFit day={plannedDay} />}
      <Row wrap>
        {plannedDay && <ReadAloudButton grow subject={date} lines={() => spokenDay(plannedDay)} />}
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
      <BelowFold>
        <DayLinks date={date} />
        {plannedDay && <DayTotals day={plannedDay} />}
        {plannedDay && <PlanChanges day={plannedDay} showDay={showDay} />}
      </BelowFold>
    </>
  );
}
