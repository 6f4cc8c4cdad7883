import type { ImageSource } from 'expo-image';

import type { ChatLine } from '@/domain/support/conversation';
import { bearer, currentToken, serverUrl } from '@/services/api';

import { usePhotoUpload } from '../photoUpload';

/** A message's photo: the device's own file until it is sent, and then the server's, which needs the token. */
export function usePhotoSource({ attachment_url, unsent }: ChatLine): ImageSource | undefined {
  const localUri = usePhotoUpload(unsent?.photo_id ?? null)?.localUri;
  if (attachment_url)
    return { uri: serverUrl(attachment_url), headers: { Authorization: bearer(currentToken() ?? '') } };
  return localUri ? { uri: localUri } : undefined;
}
