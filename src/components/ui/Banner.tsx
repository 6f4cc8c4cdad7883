import { useEffect, type ReactNode } from 'react';

import { announce } from '@/services/screenReader';
import { stylesFrom, useLook } from '@/theme/look';
import { CORNER, SPACE, type ColorName } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

type BannerTone = 'info' | 'good' | 'attention' | 'error';

interface BannerProps {
  /** `error` is for failures of the app, never for food or the body. */
  tone?: BannerTone;
  icon?: IconName;
  title?: string;
  message: string;
  /** Screen readers say it as it appears, as they always do an error. */
  announced?: boolean;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

const TONES: Record<BannerTone, { icon: IconName; ink: ColorName }> = {
  info: { icon: 'information-circle-outline', ink: 'text' },
  good: { icon: 'checkmark-circle', ink: 'spruce' },
  attention: { icon: 'alert-circle-outline', ink: 'amber' },
  error: { icon: 'alert-circle', ink: 'red' },
};

export function Banner({ tone = 'info', icon, title, message, announced, children }: BannerProps): ReactNode {
  const { cramped } = useLook();
  const styles = useStyles();
  const { ink } = TONES[tone];
  useEffect(() => {
    if (tone === 'error' || announced) announce(message);
  }, [tone, message, announced]);
  return (
    <Column style={[styles.banner, styles[tone]]}>
      <Row style={styles.line}>
        {!cramped && <Icon name={icon ?? TONES[tone].icon} color={ink} />}
        <Column fill gap="tiny">
          {title ? (
            <Text strong color={ink}>
              {title}
            </Text>
          ) : null}
          <Text variant="small" color={ink}>
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Column>
  );
}

const useStyles = stylesFrom(({ colors }) => ({
  banner: { padding: SPACE.medium, borderRadius: CORNER.control },
  line: { alignItems: 'flex-start' },
  info: { backgroundColor: colors.soft },
  good: { backgroundColor: colors.soft },
  attention: { backgroundColor: colors.amberFill },
  error: { backgroundColor: colors.card, borderWidth: 1.5, borderColor: colors.red },
}));
