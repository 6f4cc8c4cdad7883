import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Box } from '@/components/ui/host';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { FoodLine, Line, ShoppingList } from '@/domain/shopping/shoppingList';
import { tickShortfall, toggleTick } from '@/hooks/shopping/listActions';
import { useLineTicked, useShortfall } from '@/hooks/shopping/tickState';
import { useWording } from '@/i18n';
import { formatLine } from '@/i18n/shoppingFormat';
import { stylesFrom, useLook } from '@/theme/look';
import { CORNER, LEAST_TARGET, SPACE } from '@/theme/tokens';

export interface LinesProps {
  list: ShoppingList;
  /** Opens a food's details, or an item for editing. */
  onOpen: (line: Line) => void;
}

function Shortfall({ list, line }: { list: ShoppingList; line: FoodLine }): ReactNode {
  const t = useWording();
  const styles = useStyles();
  const amount = useShortfall(list, line);
  // Once answered, the strip keeps its room, so that the next row doesn't move under the finger.
  const [answered, setAnswered] = useState(false);
  if (amount === undefined) {
    return answered ? (
      <Row style={styles.strip}>
        <Text variant="small">{t('shopping.line.enough')}</Text>
      </Row>
    ) : null;
  }
  return (
    <Row wrap spread style={[styles.strip, styles.short]}>
      <Text variant="small" strong color="amber">
        {t('shopping.line.more', { amount })}
      </Text>
      <Button
        pill
        kind="secondary"
        label={t('shopping.line.gotMore')}
        spokenLabel={t('shopping.line.gotMoreOf', { what: t('shopping.line.moreOf', { name: line.name, amount }) })}
        onPress={() => {
          setAnswered(true);
          tickShortfall(list, line);
        }}
      />
    </Row>
  );
}

/** It watches its own tick, so ticking redraws no other row. */
export function LineRow({ list, line, onOpen }: LinesProps & { line: Line }): ReactNode {
  const t = useWording();
  const styles = useStyles();
  const { cramped } = useLook();
  const ticked = useLineTicked(list, line);
  const { title, amount, text } = formatLine(line);
  const own = line.kind === 'item';
  // Keeps "strawberries" in one piece at the largest text sizes.
  const variant = cramped ? 'small' : 'body';
  return (
    <Box style={[styles.card, ticked && styles.tickedCard]}>
      <Box style={styles.controls}>
        <Tappable
          role="checkbox"
          aria-checked={ticked}
          label={text}
          onPress={() => toggleTick(list, line)}
          style={styles.tick}
        >
          <Icon
            name={ticked ? 'checkbox' : 'square-outline'}
            color={ticked ? 'olive' : 'spruce'}
            size={cramped ? 26 : 32}
          />
          <Text variant={variant} color="quiet" style={styles.words}>
            <Text variant={variant} strong color={ticked ? 'quiet' : 'text'} style={ticked && styles.struck}>
              {title}
            </Text>
            {amount && `\n${amount}`}
          </Text>
        </Tappable>
        <Tappable
          label={t(own ? 'shopping.line.editOf' : 'shopping.line.detailsOf', { name: line.name })}
          onPress={() => onOpen(line)}
          style={styles.open}
        >
          <Text variant="small" color="spruce" style={styles.link}>
            {t(own ? 'common.edit' : 'shopping.line.details')}
          </Text>
        </Tappable>
      </Box>
      {ticked && !own && <Shortfall list={list} line={line} />}
    </Box>
  );
}

const useStyles = stylesFrom(({ colors, cramped }) => ({
  card: {
    position: 'relative',
    borderRadius: CORNER.control,
    borderWidth: 1,
    borderColor: colors.cardOutline,
    backgroundColor: colors.card,
  },
  tickedCard: { backgroundColor: colors.nested },
  controls: { flexDirection: cramped ? 'column' : 'row', columnGap: SPACE.small },
  tick: {
    flex: cramped ? undefined : 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: cramped ? SPACE.small : SPACE.medium,
    minHeight: 64,
    paddingVertical: SPACE.small,
    paddingLeft: cramped ? SPACE.small : SPACE.medium,
  },
  words: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
  open: {
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: cramped ? 'flex-end' : 'stretch',
    minWidth: 84,
    paddingHorizontal: SPACE.medium,
  },
  link: { textDecorationLine: 'underline' },
  strip: {
    minHeight: LEAST_TARGET + 2 * SPACE.small,
    paddingVertical: SPACE.small,
    paddingHorizontal: SPACE.medium,
    borderBottomLeftRadius: CORNER.control - 1,
    borderBottomRightRadius: CORNER.control - 1,
  },
  short: { backgroundColor: colors.amberFill },
}));
