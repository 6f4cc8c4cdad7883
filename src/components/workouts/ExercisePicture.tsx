import type { ReactNode } from 'react';

import { Box } from '@/components/ui/host';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Photo } from '@/components/ui/Photo';
import type { Exercise, Focus } from '@/domain/workouts/exercise';
import { stylesFrom } from '@/theme/look';
import { CORNER } from '@/theme/tokens';

const FOCUS_ICONS: Record<Focus, IconName> = {
  full: 'accessibility',
  legs: 'walk',
  core: 'body',
  upper: 'hand-left',
  cardio: 'heart',
};

/** An exercise's picture, or else the icon of its focus. */
export function ExercisePicture({ exercise, large }: { exercise: Exercise; large?: boolean }): ReactNode {
  const { image_url, focus } = exercise;
  const styles = useStyles();
  return (
    <Box aria-hidden testID="exercise-picture" style={[styles.frame, large ? styles.large : styles.small]}>
      <Photo url={image_url} fit={large ? 'contain' : 'cover'}>
        <Icon name={FOCUS_ICONS[focus]} size={large ? 96 : 36} />
      </Photo>
    </Box>
  );
}

const useStyles = stylesFrom(({ colors }) => ({
  frame: {
    position: 'relative',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.soft,
  },
  small: { width: 80, height: 72, borderRadius: CORNER.control },
  large: { alignSelf: 'center', width: '100%', maxWidth: 400, aspectRatio: 4 / 3, borderRadius: CORNER.card },
}));
