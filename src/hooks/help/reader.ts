import { useOptionalProfile } from '@/hooks/profile';
import { useSession } from '@/hooks/session';

/** `newcomer` is a member who has no profile yet, and so can open the chat and nothing else. */
export type Reader = 'signedOut' | 'staff' | 'newcomer' | 'member';

export function useReader(): Reader {
  const { account, rowsReady } = useSession();
  const profile = useOptionalProfile();
  if (!account) return 'signedOut';
  if (account.role !== 'member') return 'staff';
  return rowsReady && profile ? 'member' : 'newcomer';
}
