import { useEffect, useState } from 'react';

import { photoFiles } from '@/services/photoFiles';
import { type PhotoUpload, photoUploads } from '@/stores/photoUploads';

import { useUserValue } from './rows';

/** A queued photo. It is still on its way while it has neither a `url` nor a `refusal`. */
export function usePhotoUpload(id: string | null): (PhotoUpload & { localUri?: string }) | undefined {
  const uploads = useUserValue(photoUploads);
  const [file, setFile] = useState<{ id: string; uri?: string }>();
  useEffect(() => {
    if (id !== null) photoFiles.uriOf(id).then((uri) => setFile({ id, uri }), console.warn);
  }, [id]);
  const upload = id === null ? undefined : uploads[id];
  return upload && { ...upload, localUri: file?.id === id ? file.uri : undefined };
}
