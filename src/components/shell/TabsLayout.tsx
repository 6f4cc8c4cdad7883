import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { Pinned } from '@/components/ui/Layout';
import { AccountChangesContext, useChangesInTurn } from '@/hooks/accountState';

import { TabBar } from './TabBar';

function TabPage({ isInFront, children }: { isInFront: () => boolean; children: ReactNode }): ReactNode {
  return <AccountChangesContext value={useChangesInTurn(isInFront)}>{children}</AccountChangesContext>;
}

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ navigation, children }) => <TabPage isInFront={navigation.isFocused}>{children}</TabPage>}
      tabBar={(props) => (
        <Pinned>
          <TabBar {...props} />
        </Pinned>
      )}
    />
  );
}
