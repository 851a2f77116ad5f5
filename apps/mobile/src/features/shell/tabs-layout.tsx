import { Tabs } from 'expo-router/js-tabs';

import { Icon } from '../../ui/icon';
import { LayoutGridIcon, MessageCircleIcon, SunriseIcon } from '../../ui/icons';
import { OracleIcon } from '../../ui/oracle-icon';
import { TabBar } from '../../ui/tab-bar';
import { AdSlot } from './ad-slot';

const TABS = [
  { name: 'index', title: 'Today', icon: SunriseIcon },
  { name: 'oracle', title: 'Oracle', icon: OracleIcon },
  { name: 'tools', title: 'Tools', icon: LayoutGridIcon },
  { name: 'master', title: 'Master', icon: MessageCircleIcon },
];

export function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          {props.state.routes[props.state.index]?.name !== 'master' && <AdSlot />}
          <TabBar {...props} />
        </>
      )}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused, size }) => (
              <Icon icon={icon} size={size} color={focused ? 'fire' : 'secondary'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
