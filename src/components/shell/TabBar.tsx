import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from '@/components/ui/host';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/i18n';
import { stylesFrom } from '@/theme/look';
import { CORNER, READING_WIDTH, SPACE } from '@/theme/tokens';

const TAB_ICONS = { index: 'home', meals: 'restaurant', workouts: 'walk', progress: 'stats-chart' } as const;
type TabName = keyof typeof TAB_ICONS;
const TAB_NAMES = Object.keys(TAB_ICONS) as TabName[];

// VoiceOver has no trait for a tab, and would read one as plain text.
const TAB_ROLE = process.env.EXPO_OS === 'ios' ? 'button' : 'tab';

export function TabBar({ current, onChoose }: { current: string; onChoose: (name: TabName) => void }): ReactNode {
  const t = useWording();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Box style={[styles.edge, { paddingBottom: insets.bottom }]}>
      <Box role="tablist" style={styles.tabs}>
        {TAB_NAMES.map((name) => {
          const selected = name === current;
          const ink = selected ? 'onSpruce' : 'quiet';
          return (
            <Tappable
              key={name}
              role={TAB_ROLE}
              label={t(`common.tab.${name}`)}
              aria-selected={selected}
              onPress={() => onChoose(name)}
              style={[styles.tab, selected && styles.selected]}
            >
              <Icon name={selected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} color={ink} size={22} />
              <Text variant="small" color={ink} style={styles.label}>
                {t(`common.tab.${name}`)}
              </Text>
            </Tappable>
          );
        })}
      </Box>
    </Box>
  );
}

// The four labels need about this much room on one line, at the default text size.
const ONE_LINE_WIDTH = 315;

const useStyles = stylesFrom(({ colors, windowWidth, textScale }) => {
  const twoLines = windowWidth < ONE_LINE_WIDTH * textScale;
  return {
    edge: { alignItems: 'center', borderTopWidth: 1, borderColor: colors.cardOutline, backgroundColor: colors.card },
    tabs: {
      flexDirection: 'row',
      flexWrap: twoLines ? 'wrap' : 'nowrap',
      gap: 2,
      width: '100%',
      maxWidth: READING_WIDTH,
      padding: SPACE.tiny,
    },
    tab: {
      flexDirection: twoLines ? 'row' : 'column',
      flexGrow: 1,
      flexBasis: twoLines ? '45%' : 'auto',
      alignItems: 'center',
      justifyContent: 'center',
      columnGap: SPACE.tiny,
      padding: twoLines ? 0 : SPACE.tiny,
      borderRadius: CORNER.control,
    },
    selected: { backgroundColor: colors.spruce },
    label: { flexShrink: 0 },
  };
});
