import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';

import { Box } from '@/components/ui/host';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Pinned, Row } from '@/components/ui/Layout';
import { Screen, type ScreenProps } from '@/components/ui/Screen';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useUnreadReplies } from '@/hooks/support';
import { useWording } from '@/i18n';
import { stylesFrom } from '@/theme/look';
import { CORNER, SPACE } from '@/theme/tokens';

interface HeaderLinkProps {
  icon: IconName;
  label: string;
  spokenLabel?: string;
  count?: number;
  href: Href;
}

function HeaderLink({ icon, label, spokenLabel, count = 0, href }: HeaderLinkProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable label={spokenLabel ?? label} onPress={() => router.push(href)} style={styles.link}>
      <Row gap="tiny">
        <Icon name={icon} />
        {count > 0 && (
          <Box style={styles.count}>
            <Text variant="small" strong color="onSpruce">
              {count}
            </Text>
          </Box>
        )}
      </Row>
      <Text variant="small" strong color="spruce">
        {label}
      </Text>
    </Tappable>
  );
}

function HelpLink(): ReactNode {
  const t = useWording();
  const count = useUnreadReplies();
  return (
    <HeaderLink
      icon="chatbubble-ellipses-outline"
      label={t('common.help')}
      spokenLabel={count > 0 ? t('common.helpUnread', { count }) : undefined}
      count={count}
      href="/support"
    />
  );
}

/** A tab's page. Help and Settings are in the same place on each. */
export function TabScreen({
  title,
  ...rest
}: Pick<ScreenProps, 'title' | 'children' | 'footer' | 'scrollRef'>): ReactNode {
  const t = useWording();
  const styles = useStyles();
  const header = (
    <Pinned>
      <Row style={styles.header}>
        <Text variant="title" level={1} style={styles.title}>
          {title}
        </Text>
        <Row>
          <HelpLink />
          <HeaderLink icon="settings-outline" label={t('common.settings')} href="/settings" />
        </Row>
      </Row>
    </Pinned>
  );
  return <Screen inTabs header={header} {...rest} />;
}

const useStyles = stylesFrom(({ colors }) => ({
  // Where the line is too short, the links go above the title and stay at the top right.
  header: { flexWrap: 'wrap-reverse', justifyContent: 'flex-end', marginTop: -SPACE.tiny, marginBottom: -SPACE.tiny },
  title: { flexGrow: 1 },
  link: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.tiny, borderRadius: CORNER.control },
  count: { paddingHorizontal: 7, borderRadius: CORNER.round, backgroundColor: colors.spruce },
}));
