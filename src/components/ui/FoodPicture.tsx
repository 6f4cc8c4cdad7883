import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { remembering } from '@/domain/remembering';
import { foodDrawingFor } from '@/theme/foodDrawings';
import { useLook } from '@/theme/look';
import { CORNER } from '@/theme/tokens';

import { Drawing } from './Drawing';
import { Box } from './host';
import { Photo } from './Photo';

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

/** A recipe's photo, or else its drawing. */
export function FoodPicture({ name, imageUrl, size = 72, banner }: FoodPictureProps): ReactNode {
  const { colors } = useLook();
  const frame = {
    height: size,
    width: banner ? '100%' : size,
    borderRadius: banner ? CORNER.card : CORNER.control,
  } as const;
  return (
    <Box aria-hidden style={[styles.frame, frame, { backgroundColor: colors.soft }]}>
      <Photo url={imageUrl}>
        <FoodDrawing name={name} size={Math.round(size * 0.7)} />
      </Photo>
    </Box>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'relative', alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
