import { useLocalSearchParams } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { DiscardGuard, useSaveAndLeave } from '@/components/ui/DiscardGuard';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { mealAtHour, type EatenFood } from '@/domain/diary/eatenFood';
import { holdsAnything } from '@/domain/diary/foodDraft';
import { blankLabel } from '@/domain/diary/labelEntry';
import { needsChecking, pendingAsTyped, pendingFromLookup, type PendingFood } from '@/domain/diary/pendingFood';
import type { LookupItem } from '@/domain/lookup/lookupReply';
import { mealTypeSchema } from '@/domain/recipes/recipe';
import { logFoods } from '@/hooks/diary/entries';
import { dropFoodDraft, useFoodDraft } from '@/hooks/diary/foodDraft';
import { useFoodSearch } from '@/hooks/diary/foodSearch';
import { useRouteDate } from '@/hooks/routeDate';
import { useHour, useToday } from '@/hooks/today';
import { offerUndo, showNotice } from '@/hooks/undo';
import { useWording } from '@/i18n';
import { formatDate, formatList } from '@/i18n/format';
import { newId } from '@/services/ids';
import { announce } from '@/services/screenReader';

import { FoodSearchBox } from './FoodSearchBox';
import { LabelForm } from './LabelForm';
import { MealChoice } from './MealChoice';
import { PendingFoodCard } from './PendingFoodCard';
import { UsualFoods } from './UsualFoods';

export function AddFoodScreen(): ReactNode {
  const t = useWording();
  const today = useToday();
  // The day stays as the screen was opened, so that food typed before midnight is not saved to the next.
  const [date] = useState([useRouteDate(), today].sort()[0]);
  const page = useRef<ScrollView>(null);
  const hour = useHour();
  const askedMeal = mealTypeSchema.safeParse(useLocalSearchParams().meal).data;
  const { draft, change, restored } = useFoodDraft(date, askedMeal ?? mealAtHour(hour));
  const { meal, text, list, label } = draft;
  const saveAndLeave = useSaveAndLeave();

  const setList = (next: PendingFood[]): void => change(() => ({ list: next }));
  const openLabel = (): void => change((before) => ({ label: before.label ?? blankLabel(before.text) }));
  const closeLabel = (): void => change(() => ({ label: null }));
  const addFound = (items: LookupItem[]): void => {
    const found = items.map((item) => pendingFromLookup(newId(), item));
    change((before) => ({ list: [...before.list, ...found], label: null }));
    if (list.length === 0) page.current?.scrollTo({ y: 0, animated: false });
    if (items.length > 0) announce(t('diary.add.found', { foods: formatList(items.map(({ name }) => name)) }));
  };
  const search = useFoodSearch({
    text,
    setText: (typed) => change(() => ({ text: typed })),
    onFound: addFound,
    onFailed: openLabel,
  });

  const save = (foods: EatenFood[], leftOut: string): void =>
    saveAndLeave(() => {
      const undo = logFoods(foods, date, meal);
      if (undo.length === 0) return 'failed';
      const logged =
        foods.length > 1
          ? t('diary.add.loggedMany', { count: foods.length })
          : t('diary.add.logged', { foods: foods[0].name });
      offerUndo(leftOut ? `${logged} ${t('diary.add.leftOut', { text: leftOut.slice(0, 60) })}` : logged, undo);
      dropFoodDraft();
    });
  const saveList = (): void => {
    const unchecked = list.find(needsChecking);
    if (unchecked) showNotice(t('diary.add.checkFirst', { food: unchecked.food.name }));
    else
      save(
        list.map(({ food }) => food),
        text.trim(),
      );
  };
  // A food on its own is logged at once. Beside others, it joins the list.
  const take = (food: EatenFood): void =>
    list.length === 0 ? save([food], '') : setList([...list, pendingAsTyped(newId(), food)]);
  const takeTyped = (food: EatenFood): void => {
    take(food);
    closeLabel();
    search.setText('');
  };

  const footer = list.length > 0 && !label && (
    <Button icon="checkmark" label={t('diary.add.save', { count: list.length })} onPress={saveList} />
  );
  return (
    <Screen title={t('diary.add.title')} footer={footer} scrollRef={page}>
      <Column gap="small">
        {date !== today && <Text strong>{t('diary.add.forDay', { day: formatDate(date, 'long') })}</Text>}
        {restored && <Banner announced message={t('diary.add.restored')} />}
        <MealChoice value={meal} onChange={(chosen) => change(() => ({ meal: chosen }))} />
      </Column>
      {list.map((pending) => (
        <PendingFoodCard
          key={pending.key}
          pending={pending}
          onChange={(changed) => setList(list.map((other) => (other === pending ? changed : other)))}
          onRemove={() => setList(list.filter((other) => other !== pending))}
        />
      ))}
      <FoodSearchBox search={search} first={list.length === 0} />
      {label ? (
        <LabelForm
          typed={label}
          onChange={(typed) => change((before) => ({ label: before.label && typed }))}
          submitLabel={t(list.length === 0 ? 'diary.label.save' : 'diary.label.addToList')}
          onSubmit={takeTyped}
          onCancel={closeLabel}
        />
      ) : (
        <>
          <Button kind="secondary" icon="create-outline" label={t('diary.add.manual')} onPress={openLabel} />
          <BelowFold>
            <UsualFoods onChoose={take} />
          </BelowFold>
        </>
      )}
      <DiscardGuard unsaved={holdsAnything(draft)} onDiscard={dropFoodDraft} />
    </Screen>
  );
}
