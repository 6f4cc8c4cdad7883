import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { EntryEditorScreen } from '@/components/catalog/EntryEditorScreen';
import { useSession } from '@/hooks/session';

import { PlainStack } from './PlainStack';
import { Rehearsal } from './Rehearsal';

const EDITOR_SCREENS = [(): ReactNode => <EntryEditorScreen kind="recipes" id="new" />];

/** Editors get the catalog and agents the inbox. The server refuses the rest too. */
export function StaffLayout(): ReactNode {
  const role = useSession().account?.role;
  if (!role) return null;
  return (
    <>
      <PlainStack>
        <Stack.Protected guard={role === 'editor'}>
          <Stack.Screen name="catalog" />
        </Stack.Protected>
        <Stack.Protected guard={role === 'agent'}>
          <Stack.Screen name="inbox" />
        </Stack.Protected>
      </PlainStack>
      {role === 'editor' && <Rehearsal screens={EDITOR_SCREENS} />}
    </>
  );
}
