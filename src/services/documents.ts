import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export interface PickedDocument {
  name: string;
  /** In bytes, where the system says. */
  size?: number;
  read: () => Promise<ArrayBuffer>;
}

/** Null when the picker is closed. Any type may be picked, since Android often takes a .json file for something else. */
export async function pickDocument(): Promise<PickedDocument | null> {
  const picked = (await getDocumentAsync({ base64: false, copyToCacheDirectory: true })).assets?.[0];
  if (!picked) return null;
  // Only a browser gives `file`.
  return { name: picked.name, size: picked.size, read: () => (picked.file ?? new File(picked.uri)).arrayBuffer() };
}
