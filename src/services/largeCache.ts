import { Directory, File, Paths } from 'expo-file-system';

// Copies of server data that are too large for AsyncStorage, which Android caps at 6 MB. They are not in the cache
// folder, which the system may empty while the member is offline.
const folder = (): Directory => new Directory(Paths.document, 'server-copies');

export async function readCached(name: string): Promise<string | null> {
  const file = new File(folder(), name);
  return file.exists ? file.text() : null;
}

export async function writeCached(name: string, text: string): Promise<void> {
  folder().create({ idempotent: true, intermediates: true });
  new File(folder(), name).write(text);
}

export async function clearCached(): Promise<void> {
  if (folder().exists) folder().delete();
}
