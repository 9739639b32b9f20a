import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBar } from '@/components/shell/TabBar';
import { colors } from '@/constants/theme';

export default function TabLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: 'top', sceneStyle: { backgroundColor: colors.ground } }}
      tabBar={({ state, navigation }) => (
        <TabBar current={state.routes[state.index].name} onSelect={navigation.navigate} />
      )}
    />
  );
}
