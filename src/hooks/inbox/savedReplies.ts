import type { SavedReply } from '@/domain/support/inbox';
import { supportApi } from '@/services/supportApi';

import { type Fetched, useFetched } from './fetched';

export function useSavedReplies(): Fetched<SavedReply[]> {
  return useFetched('saved replies', supportApi.savedReplies, null);
}
