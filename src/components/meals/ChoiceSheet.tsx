import { Fragment, useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Disclosure } from '@/components/ui/Disclosure';
import { Field } from '@/components/ui/Field';
import { Box } from '@/components/ui/host';
import { Column, Pinned } from '@/components/ui/Layout';
import { usePanelStyles } from '@/components/ui/Overlay';
import { EmptyState } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/dates/localDate';
import type { SwapOption } from '@/domain/plans/planViews';
import { useChoiceList } from '@/hooks/meals/choiceList';
import { useMealEdits } from '@/hooks/meals/mealEdits';
import { useWording } from '@/i18n';
import { formatNumber } from '@/i18n/format';
import { focusOn, returnFocusLater } from '@/services/screenReader';
import { stylesFrom, useLook } from '@/theme/look';
import { SPACE } from '@/theme/tokens';

import { ChoiceRow, type ChoicePurpose } from './ChoiceRow';
import { BARE_FRAME, LibrarySheet } from './LibrarySheet';

interface ChoiceSheetProps {
  date: LocalDate;
  purpose: ChoicePurpose;
  title: string;
  intro: string;
  options: readonly SwapOption[];
  whenEmpty: { title: string; message: string };
  onClose: () => void;
}

/** A line of the sheet. `act` runs as the sheet closes. */
interface Entry {
  draw: (choose: () => void) => ReactNode;
  act?: () => void;
}

export function ChoiceSheet({ date, purpose, title, intro, options, whenEmpty, onClose }: ChoiceSheetProps): ReactNode {
  const t = useWording();
  const { reducedMotion, cramped } = useLook();
  const styles = useStyles();
  const { scrim, panel } = usePanelStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const edits = useMealEdits();
  const list = useChoiceList(options);
  const heading = useRef<ComponentRef<typeof Text>>(null);
  useEffect(returnFocusLater, []);

  const firstWithMoves = purpose === 'swap' ? list.shown.find(({ moves }) => moves.length > 0) : undefined;
  const choices = list.shown.map((option): Entry => ({
    act: () => edits.choose(option),
    draw: (choose) => (
      <Fragment key={`${option.meal} ${option.recipe.id} ${option.servings}`}>
        {option === firstWithMoves && (
          <Text strong level={3} style={styles.inset}>
            {t('meals.swap.withMoves')}
          </Text>
        )}
        <Box style={styles.inset}>
          <ChoiceRow option={option} purpose={purpose} onPress={choose} />
        </Box>
      </Fragment>
    ),
  }));
  const newDay: Entry = {
    act: () => edits.planDayAgain(date),
    draw: (choose) => (
      <Box key="newDay" style={styles.inset}>
        <EmptyState icon="swap-horizontal" {...whenEmpty}>
          <Button label={t('meals.swap.newDay')} onPress={choose} />
        </EmptyState>
      </Box>
    ),
  };
  const close: Entry = {
    draw: (choose) => (
      <Pinned>
        <Box style={[styles.footer, { paddingBottom: insets.bottom + SPACE.medium }]}>
          <Button kind="secondary" label={t('common.close')} onPress={choose} />
        </Box>
      </Pinned>
    ),
  };
  const entries = [...(options.length > 0 ? choices : [newDay]), close];
  const search = (
    <Field
      label={t('meals.swap.search', { total: formatNumber(options.length) })}
      placeholder={cramped ? undefined : t('meals.swap.searchHint')}
      hint={list.outcome}
      value={list.query}
      maxLength={80}
      autoCapitalize="none"
      returnKeyType="search"
      onChangeText={list.search}
    />
  );

  return (
    <LibrarySheet
      label={title}
      title={
        <Pinned>
          <Text ref={heading} variant="title" level={2}>
            {title}
          </Text>
        </Pinned>
      }
      above={
        options.length > 0 && (
          <Column gap="small" style={styles.inset}>
            <Pinned>
              <Text variant="small" color="quiet">
                {intro}
              </Text>
            </Pinned>
            {list.searchable &&
              (cramped ? <Disclosure label={t('meals.swap.openSearch')}>{search}</Disclosure> : search)}
          </Column>
        )
      }
      below={
        list.left > 0 && (
          <Box style={styles.inset}>
            <Button label={t('meals.swap.showMore', { left: formatNumber(list.left) })} onPress={list.showMore} />
          </Box>
        )
      }
      options={entries.map(({ draw }) => draw)}
      cancelButtonIndex={entries.length - 1}
      travel={height}
      animated={!reducedMotion}
      scrim={[scrim, { paddingTop: insets.top + SPACE.wide }]}
      styles={{
        ...BARE_FRAME,
        // A sheet that is being searched keeps its height, so that the field stays where it is.
        body: [panel, styles.body, list.searchable && styles.tall],
        titleBox: styles.titleBox,
      }}
      onShow={() => focusOn(heading.current)}
      onPress={(index) => {
        entries[index]?.act?.();
        onClose();
      }}
    />
  );
}

const useStyles = stylesFrom(({ colors, cramped }) => {
  const margin = cramped ? SPACE.medium : SPACE.large;
  return {
    body: { maxHeight: '100%' },
    tall: { minHeight: '100%' },
    titleBox: {
      height: 'auto',
      alignItems: 'flex-start',
      padding: margin,
      paddingBottom: SPACE.tiny,
      backgroundColor: 'transparent',
    },
    inset: { paddingHorizontal: margin, paddingBottom: SPACE.medium },
    footer: { paddingTop: SPACE.medium, paddingHorizontal: margin, borderTopWidth: 1, borderColor: colors.cardOutline },
  };
});
