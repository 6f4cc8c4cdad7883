import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Locked } from '@/components/paywall/Locked';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import type { Line } from '@/domain/shopping/shoppingList';
import { useUnlocked } from '@/hooks/entitlement';
import { useChosenDate } from '@/hooks/meals/chosenDate';
import { printList, shareList } from '@/hooks/shopping/listActions';
import { useShoppingList } from '@/hooks/shopping/listOfWeek';

import { Cupboard } from './Cupboard';
import { FoodSheet } from './FoodSheet';
import { ItemSheet } from './ItemSheet';
import { LinesByCategory } from './LinesByCategory';
import { MissingPlan } from './MissingPlan';
import { OptionsSheet } from './OptionsSheet';
import { TickCountBar } from './TickCountBar';
import { WeekChoice } from './WeekChoice';

export function ShoppingScreen(): ReactNode {
  const { t } = useTranslation();
  const unlocked = useUnlocked('general');
  const { date, choose: chooseDate } = useChosenDate();
  const shopping = useShoppingList(date);
  const [sheet, setSheet] = useState<'add' | 'options' | Line>();
  const { list } = shopping;
  const listed = unlocked && list.lines.length > 0;
  const close = (): void => setSheet(undefined);

  const actions = (
    <>
      <Button pill kind="secondary" icon="share-outline" label={t('shopping.share')} onPress={() => shareList(list)} />
      <Button pill kind="secondary" icon="print-outline" label={t('common.print')} onPress={() => printList(list)} />
    </>
  );
  return (
    <Screen title={t('shopping.title')} actions={listed && actions} footer={listed && <TickCountBar list={list} />}>
      <Locked needs="general">
        <WeekChoice date={date} list={list} onChoose={chooseDate} />
        <Row wrap>
          <Button grow icon="add" label={t('shopping.item.add')} onPress={() => setSheet('add')} />
          <Button
            grow
            kind="secondary"
            icon="options-outline"
            label={t('shopping.options.open')}
            onPress={() => setSheet('options')}
          />
        </Row>
        <MissingPlan {...shopping} />
        <LinesByCategory list={list} onOpen={setSheet} />
        <BelowFold>
          <Cupboard list={list} onOpen={setSheet} />
        </BelowFold>

        {sheet === 'add' && <ItemSheet week={list.week} onClose={close} />}
        {sheet === 'options' && <OptionsSheet onClose={close} />}
        {typeof sheet === 'object' &&
          (sheet.kind === 'item' ? (
            <ItemSheet week={list.week} line={sheet} onClose={close} />
          ) : (
            <FoodSheet line={sheet} units={list.units} onClose={close} />
          ))}
      </Locked>
    </Screen>
  );
}
