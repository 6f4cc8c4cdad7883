import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { remembering } from '@/domain/remembering';
import { serverUrl } from '@/services/api';
import { foodDrawingFor } from '@/theme/foodDrawings';
import { useLook } from '@/theme/look';
import { CORNER } from '@/theme/tokens';

import { Drawing } from './Drawing';
import { Box } from './host';

const drawingOf = remembering(foodDrawingFor);

/** A drawing chosen from the words of a dish's or a food's name. */
export function FoodDrawing({ name, size }: { name: string; size: number }): ReactNode {
  return <Drawing svg={drawingOf(name)} size={size} />;
}

interface FoodPictureProps {
  name: string;
  imageUrl: string | null;
  /** Its height, and its width unless it is a banner. */
  size?: number;
  banner?: boolean;
}

/** A recipe's photo. The drawing shows while there is none, or none can be loaded. */
export function FoodPicture({ name, imageUrl, size = 72, banner }: FoodPictureProps): ReactNode {
  const { colors } = useLook();
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const frame = {
    height: size,
    width: banner ? '100%' : size,
    borderRadius: banner ? CORNER.card : CORNER.control,
  } as const;
  return (
    <Box aria-hidden style={[styles.frame, frame, { backgroundColor: colors.soft }]}>
      {(!imageUrl || loadedUrl !== imageUrl) && <FoodDrawing name={name} size={Math.round(size * 0.7)} />}
      {imageUrl ? (
        <Image
          alt=""
          source={serverUrl(imageUrl)}
          style={StyleSheet.absoluteFill}
          onLoad={() => setLoadedUrl(imageUrl)}
        />
      ) : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'relative', alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
