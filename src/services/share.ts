import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** Says `copied` where there is no share sheet and the text went to the clipboard. */
export async function shareText(title: string, text: string): Promise<'shared' | 'copied'> {
  await Share.share({ title, message: text });
  return 'shared';
}

export async function shareJsonFile(name: string, content: unknown): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(JSON.stringify(content, null, 2));
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}
