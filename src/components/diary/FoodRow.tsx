import type { ReactNode } from 'react';

import { useCardStyles } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import type { EatenFood } from '@/domain/diary/eatenFood';
import { formatEatenAmount, formatFoodFigures } from '@/i18n/diaryFormat';
import { useLook } from '@/theme/look';

interface FoodRowProps {
  food: EatenFood;
  /** What a tap does, as a word and its icon. */
  action: string;
  icon: IconName;
  onPress: () => void;
}

export function FoodRow({ food, action, icon, onPress }: FoodRowProps): ReactNode {
  const { cramped } = useLook();
  const { card, nested } = useCardStyles();
  const [amount, figures] = [formatEatenAmount(food), formatFoodFigures(food)];
  const Marker = cramped ? Row : Column;
  return (
    <Tappable
      label={`${action} ${food.name}. ${amount}. ${figures}`}
      onPress={onPress}
      style={[card, nested, !cramped && { flexDirection: 'row', alignItems: 'center' }]}
    >
      <Column fill={!cramped} gap="none">
        <Text strong>{food.name}</Text>
        <Text variant="small" color="quiet">
          {amount}
        </Text>
        <Text variant="small" color="quiet">
          {figures}
        </Text>
      </Column>
      <Marker gap="tiny" style={{ alignItems: 'center' }}>
        <Icon name={icon} />
        <Text variant="small" strong color="spruce">
          {action}
        </Text>
      </Marker>
    </Tappable>
  );
}
