import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import type { Exercise, Focus } from '@/domain/workouts/exercise';
import { serverUrl } from '@/services/api';
import { stylesFrom } from '@/theme/look';
import { CORNER } from '@/theme/tokens';

const FOCUS_ICONS: Record<Focus, IconName> = {
  full: 'accessibility',
  legs: 'walk',
  core: 'body',
  upper: 'hand-left',
  cardio: 'heart',
};

/** The icon of its focus shows while there is no picture, or none can be loaded. */
export function ExercisePicture({ exercise, large }: { exercise: Exercise; large?: boolean }): ReactNode {
  const { image_url, focus } = exercise;
  const styles = useStyles();
  const [loadedUrl, setLoadedUrl] = useState<string>();
  return (
    <View aria-hidden testID="exercise-picture" style={[styles.frame, large ? styles.large : styles.small]}>
      {loadedUrl !== image_url && <Icon name={FOCUS_ICONS[focus]} size={large ? 96 : 36} />}
      {image_url ? (
        <Image
          alt=""
          source={serverUrl(image_url)}
          contentFit={large ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
          onLoad={() => setLoadedUrl(image_url)}
        />
      ) : null}
    </View>
  );
}

const useStyles = stylesFrom(({ colors }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.soft },
  small: { width: 80, height: 72, borderRadius: CORNER.control },
  large: { alignSelf: 'center', width: '100%', maxWidth: 400, aspectRatio: 4 / 3, borderRadius: CORNER.card },
}));
