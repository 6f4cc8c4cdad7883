import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

export interface Photo {
  /** A temporary JPEG: copy it to keep it. */
  uri: string;
  width: number;
  height: number;
}

const LONGEST_SIDE = 1600;

/** Null when the picker is closed. Rejects when the file is not an image that the device can read. */
export async function pickPhoto(): Promise<Photo | null> {
  const picked = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
  if (!picked) return null;
  const editing = ImageManipulator.manipulate(picked.uri);
  if (Math.max(picked.width, picked.height) > LONGEST_SIDE) {
    editing.resize(picked.width > picked.height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  }
  const image = await editing.renderAsync();
  const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  return { uri, width, height };
}
