import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

import type { PhotoFiles } from './photoFiles.types';

const store = createStore('queued-photos', 'photos');
const shownUris = new Map<string, string>();

export const photoFiles: PhotoFiles = {
  async keep(id, pickedUri) {
    await set(id, await (await fetch(pickedUri)).blob(), store);
  },

  async uriOf(id) {
    const photo = await get<Blob>(id, store);
    if (photo && !shownUris.has(id)) shownUris.set(id, URL.createObjectURL(photo));
    return shownUris.get(id);
  },

  formPartOf: (id) => get<Blob>(id, store),

  async remove(id) {
    const uri = shownUris.get(id);
    if (uri) URL.revokeObjectURL(uri);
    shownUris.delete(id);
    await del(id, store);
  },

  async removeAllOf(userId) {
    await delMany(
      (await keys<string>(store)).filter((id) => id.startsWith(userId)),
      store,
    );
  },
};
