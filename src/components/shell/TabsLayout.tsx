import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { Column, Pinned } from '@/components/ui/Layout';

import { InTurn } from './InTurn';
import { Pages } from './Pages';
import { TabBar } from './TabBar';

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={() => null}
      screenLayout={(screen) => <InTurn>{screen.children}</InTurn>}
      layout={({ navigation, ...pages }) => (
        <Column fill gap="none">
          <Pages {...pages} />
          <Pinned>
            <TabBar current={pages.state.routes[pages.state.index].name} onChoose={navigation.navigate} />
          </Pinned>
        </Column>
      )}
    />
  );
}
