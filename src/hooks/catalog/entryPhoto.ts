import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import type { PictureValues } from '@/domain/catalog/entryForms';
import { pickPhoto } from '@/services/photos';
import { discardPhoto, queuePhoto } from '@/stores/photoUploads';

import { usePhotoUpload } from '../photoUpload';

export interface EntryPhoto {
  /** The picture to show: a file on this device, or an address on the server. */
  shown: string | null;
  sending: boolean;
  /** The server's reason for refusing the photo. */
  refusal: string | null;
  /** The device could not read or store the chosen file. */
  unreadable: boolean;
  choose: () => Promise<void>;
  remove: () => void;
}

export function useEntryPhoto(): EntryPhoto {
  const { setValue } = useFormContext<PictureValues>();
  const [photoId, imageUrl] = useWatch<PictureValues, ['photo_id', 'image_url']>({ name: ['photo_id', 'image_url'] });
  const upload = usePhotoUpload(photoId);
  const [unreadable, setUnreadable] = useState(false);

  function replaceQueued(nextId: string | null): void {
    setValue('photo_id', nextId);
    if (photoId) discardPhoto(photoId);
  }

  return {
    shown: upload?.localUri ?? upload?.url ?? imageUrl,
    sending: upload !== undefined && upload.url === null && upload.refusal === null,
    refusal: upload?.refusal ?? null,
    unreadable,
    async choose() {
      setUnreadable(false);
      await pickPhoto()
        .then(async (photo) => photo && replaceQueued(await queuePhoto(photo.uri, 'catalog')))
        .catch(() => setUnreadable(true));
    },
    remove() {
      replaceQueued(null);
      setValue('image_url', null);
    },
  };
}
