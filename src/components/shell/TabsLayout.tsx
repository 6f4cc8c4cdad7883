import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { Pinned } from '@/components/ui/Layout';

import { TabBar } from './TabBar';

export function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <Pinned>
          <TabBar {...props} />
        </Pinned>
      )}
    />
  );
}
