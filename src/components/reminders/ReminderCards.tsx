import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { ChipChoice } from '@/components/ui/Chip';
import { OptionRow } from '@/components/ui/OptionRow';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { DAYS_IN_WEEK } from '@/domain/dates/localDate';
import {
  LAST_TIME,
  MEAL_REMINDERS,
  TIME_STEP,
  WATER_INTERVALS,
  waterTimes,
  type ReminderKind,
} from '@/domain/reminders/reminders';
import { editReminder, useReminderSettings } from '@/hooks/reminders/reminders';
import { useWording } from '@/i18n';
import { formatList, formatWeekday } from '@/i18n/format';
import { formatTimeOfDay } from '@/i18n/remindersFormat';

interface TimeStepperProps {
  label: string;
  time: number;
  onChange: (time: number) => void;
  earliest?: number;
  latest?: number;
}

function TimeStepper({ label, time, onChange, earliest = 0, latest = LAST_TIME }: TimeStepperProps): ReactNode {
  const t = useWording();
  return (
    <Stepper
      label={label}
      value={formatTimeOfDay(time)}
      words={{ less: t('reminders.earlier'), more: t('reminders.later') }}
      onLess={time > earliest ? () => onChange(time - TIME_STEP) : undefined}
      onMore={time < latest ? () => onChange(time + TIME_STEP) : undefined}
    />
  );
}

/** Its children, which set the times, show only while it is on. */
function ReminderSwitch({ kind, children }: { kind: ReminderKind; children: ReactNode }): ReactNode {
  const t = useWording();
  const { on } = useReminderSettings()[kind];
  return (
    <>
      <OptionRow label={t(`reminders.${kind}.name`)} checked={on} onPress={() => editReminder(kind, { on: !on })} />
      {on && children}
    </>
  );
}

export function MealReminders(): ReactNode {
  const t = useWording();
  const settings = useReminderSettings();
  return (
    <Card title={t('common.tab.meals')}>
      {MEAL_REMINDERS.map((meal) => (
        <ReminderSwitch key={meal} kind={meal}>
          <TimeStepper
            label={t(`reminders.${meal}.name`)}
            time={settings[meal].time}
            onChange={(time) => editReminder(meal, { time })}
          />
        </ReminderSwitch>
      ))}
    </Card>
  );
}

export function WaterReminders(): ReactNode {
  const t = useWording();
  const { water } = useReminderSettings();
  return (
    <Card>
      <ReminderSwitch kind="water">
        <ChipChoice
          paired
          label={t('reminders.water.howOften')}
          options={WATER_INTERVALS.map((count) => ({ value: count, label: t('reminders.water.every', { count }) }))}
          value={water.everyHours}
          onChange={(everyHours) => editReminder('water', { everyHours })}
        />
        <Text strong>{t('reminders.water.from')}</Text>
        <TimeStepper
          label={t('reminders.water.from')}
          time={water.time}
          latest={water.until}
          onChange={(time) => editReminder('water', { time })}
        />
        <Text strong>{t('reminders.water.until')}</Text>
        <TimeStepper
          label={t('reminders.water.until')}
          time={water.until}
          earliest={water.time}
          onChange={(until) => editReminder('water', { until })}
        />
        <Text variant="small" color="quiet">
          {t('reminders.water.times', { times: formatList(waterTimes(water).map(formatTimeOfDay)) })}
        </Text>
      </ReminderSwitch>
    </Card>
  );
}

const EVERY_DAY = -1;

export function WeighInReminder(): ReactNode {
  const t = useWording();
  const { weighIn } = useReminderSettings();
  const weekdays = Array.from({ length: DAYS_IN_WEEK }, (_, value) => ({ value, label: formatWeekday(value) }));
  return (
    <Card>
      <ReminderSwitch kind="weighIn">
        <ChipChoice
          paired
          label={t('reminders.weighIn.day')}
          options={[{ value: EVERY_DAY, label: t('reminders.weighIn.daily') }, ...weekdays]}
          value={weighIn.weekday ?? EVERY_DAY}
          onChange={(day) => editReminder('weighIn', { weekday: day === EVERY_DAY ? null : day })}
        />
        <TimeStepper
          label={t('reminders.weighIn.name')}
          time={weighIn.time}
          onChange={(time) => editReminder('weighIn', { time })}
        />
      </ReminderSwitch>
    </Card>
  );
}
