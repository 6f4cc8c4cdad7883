import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLook } from '@/theme/look';
import { SPACE } from '@/theme/tokens';

import { useCardStyles } from './Card';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Column } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface LinkCardProps {
  icon?: IconName;
  /** Stands in place of the icon. */
  picture?: ReactNode;
  title: string;
  detail?: string;
  onPress: () => void;
}

/** A card that opens another screen. */
export function LinkCard({ icon, picture, title, detail, onPress }: LinkCardProps): ReactNode {
  const { cramped } = useLook();
  const { card } = useCardStyles();
  return (
    <Tappable label={detail ? `${title}. ${detail}` : title} onPress={onPress} style={[card, styles.row]}>
      {!cramped && (picture ?? (icon && <IconBadge name={icon} />))}
      <Column fill gap="none">
        <Text strong>{title}</Text>
        {detail ? (
          <Text variant="small" color="quiet">
            {detail}
          </Text>
        ) : null}
      </Column>
      {!cramped && <Icon name="chevron-forward" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', padding: SPACE.medium } });
