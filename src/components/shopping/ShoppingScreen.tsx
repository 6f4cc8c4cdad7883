import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Locked } from '@/components/paywall/Locked';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { Pinned, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { Line } from '@/domain/shopping/shoppingList';
import { useUnlocked } from '@/hooks/entitlement';
import { useChosenDate } from '@/hooks/meals/chosenDate';
import { printList, shareList } from '@/hooks/shopping/listActions';
import { useFromToday, useShoppingList } from '@/hooks/shopping/listOfWeek';
import { useWording } from '@/i18n';
import { useLook } from '@/theme/look';

import { Cupboard } from './Cupboard';
import { FoodSheet } from './FoodSheet';
import { ItemSheet } from './ItemSheet';
import { LinesByCategory } from './LinesByCategory';
import { MissingPlan } from './MissingPlan';
import { OptionsSheet } from './OptionsSheet';
import { TickCountBar } from './TickCountBar';
import { WeekChoice } from './WeekChoice';

// Window height over text scale. Under it, the controls would push the list off the first screenful.
const FOLD_UNDER = 650;

export function ShoppingScreen(): ReactNode {
  const t = useWording();
  const unlocked = useUnlocked('general');
  const { date, choose: chooseDate } = useChosenDate();
  const shopping = useShoppingList(date, useFromToday());
  const [sheet, setSheet] = useState<'add' | 'options' | Line>();
  const { list } = shopping;
  const listed = unlocked && list.lines.length > 0;
  const close = (): void => setSheet(undefined);

  const short = useWindowDimensions().height / useLook().textScale < FOLD_UNDER;
  const [unfolded, setUnfolded] = useState(false);
  const folded = short && listed && !unfolded;

  const handOuts = (
    <>
      <Button pill kind="secondary" icon="share-outline" label={t('shopping.share')} onPress={() => shareList(list)} />
      <Button pill kind="secondary" icon="print-outline" label={t('common.print')} onPress={() => printList(list)} />
    </>
  );
  const more = (
    <Button
      pill
      kind="secondary"
      icon={unfolded ? 'chevron-up' : 'chevron-down'}
      label={t(unfolded ? 'shopping.less' : 'shopping.more')}
      aria-expanded={unfolded}
      onPress={() => setUnfolded(!unfolded)}
    />
  );
  return (
    <Screen
      title={short ? undefined : t('shopping.title')}
      actions={listed && (short ? more : handOuts)}
      footer={listed && <TickCountBar list={list} />}
    >
      {short && (
        <Pinned>
          <Text variant="title" level={1}>
            {t('shopping.title')}
          </Text>
        </Pinned>
      )}
      <Locked needs="general">
        <WeekChoice date={date} list={list} folded={folded} onChoose={chooseDate} />
        {!folded && (
          <Row wrap>
            <Button grow icon="add" label={t('shopping.item.add')} onPress={() => setSheet('add')} />
            <Button
              grow
              kind="secondary"
              icon="options-outline"
              label={t('shopping.options.open')}
              onPress={() => setSheet('options')}
            />
            {short && listed && handOuts}
          </Row>
        )}
        <MissingPlan {...shopping} folded={folded} />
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
