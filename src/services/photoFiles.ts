import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from './photoFiles.types';

const EXTENSION = '.jpg';

// Only ids are stored, because iOS moves the documents folder when the app is updated.
const folder = (): Directory => new Directory(Paths.document, 'queued-photos');
const fileOf = (id: string): File => new File(folder(), id + EXTENSION);

async function uriOf(id: string): Promise<string | undefined> {
  const file = fileOf(id);
  return file.exists ? file.uri : undefined;
}

export const photoFiles: PhotoFiles = {
  uriOf,

  async keep(id, pickedUri) {
    folder().create({ idempotent: true });
    await new File(pickedUri).copy(fileOf(id));
  },

  async formPartOf(id) {
    const uri = await uriOf(id);
    // React Native's FormData streams a file from this description, which the web's types don't know.
    return uri === undefined ? undefined : ({ uri, name: id + EXTENSION, type: 'image/jpeg' } as unknown as Blob);
  },

  async remove(id) {
    const file = fileOf(id);
    if (file.exists) file.delete();
  },

  async removeAllOf(userId) {
    if (!folder().exists) return;
    for (const file of folder().list()) if (file.name.startsWith(userId)) file.delete();
  },
};
