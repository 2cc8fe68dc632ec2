import {
  createBottomTabNavigator,
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { DisplayNamePrompt } from '../components/account/DisplayNamePrompt';
import { Icon, type IconName } from '../components/common';
import { DiscoverScreen } from '../screens/DiscoverScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator() {
  const { t } = useTranslation();
  return (
    <>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        <Tab.Screen
          name="Library"
          component={LibraryScreen}
          options={createTabOptions(t, 'library', 'bookmark-multiple-outline')}
        />
        <Tab.Screen
          name="Discover"
          component={DiscoverScreen}
          options={createTabOptions(t, 'discover', 'compass-outline')}
        />
        <Tab.Screen
          name="Profile"
          component={ProfileScreen}
          options={createTabOptions(t, 'profile', 'account-outline')}
        />
      </Tab.Navigator>
      <DisplayNamePrompt />
    </>
  );
}

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

function createTabOptions(
  t: TFunction,
  name: Lowercase<keyof TabParamList>,
  icon: IconName,
): BottomTabNavigationOptions {
  return {
    title: t(`screens.${name}`),
    tabBarIcon: ({ focused, size }) => (
      <Icon name={icon} size={size} color={focused ? 'link' : 'textMuted'} />
    ),
    tabBarButtonTestID: `tab-${name}`,
  };
}
