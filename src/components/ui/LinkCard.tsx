import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLook } from '@/theme/look';
import { SPACE } from '@/theme/tokens';

import { useCardStyles } from './Card';
import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Tappable } from './Tappable';
import { spokenTitleAndDetail, TitleAndDetail } from './TitleAndDetail';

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
    <Tappable label={spokenTitleAndDetail({ title, detail })} onPress={onPress} style={[card, styles.row]}>
      {!cramped && (picture ?? (icon && <IconBadge name={icon} />))}
      <TitleAndDetail title={title} detail={detail} />
      {!cramped && <Icon name="chevron-forward" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', padding: SPACE.medium } });
