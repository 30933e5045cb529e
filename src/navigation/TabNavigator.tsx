import {
  mdiAccountCircle,
  mdiAccountCircleOutline,
  mdiBell,
  mdiBellOutline,
  mdiBookOpenPageVariant,
  mdiBookOpenPageVariantOutline,
  mdiCalendarMonth,
  mdiCalendarMonthOutline,
  mdiHome,
  mdiHomeOutline,
} from '@mdi/js';
import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/ui/TabBar';
import { DiaryScreen } from '@/screens/diary/DiaryScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { LearnScreen } from '@/screens/learn/LearnScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { RemindersScreen } from '@/screens/reminders/RemindersScreen';

import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const TABS = [
  { name: 'Home', icon: mdiHomeOutline, selectedIcon: mdiHome, getComponent: () => HomeScreen },
  {
    name: 'Diary',
    icon: mdiCalendarMonthOutline,
    selectedIcon: mdiCalendarMonth,
    getComponent: () => DiaryScreen,
  },
  {
    name: 'Learn',
    icon: mdiBookOpenPageVariantOutline,
    selectedIcon: mdiBookOpenPageVariant,
    getComponent: () => LearnScreen,
  },
  {
    name: 'Reminders',
    icon: mdiBellOutline,
    selectedIcon: mdiBell,
    getComponent: () => RemindersScreen,
  },
  {
    name: 'Profile',
    icon: mdiAccountCircleOutline,
    selectedIcon: mdiAccountCircle,
    getComponent: () => ProfileScreen,
  },
] as const;

function AppTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  return (
    <TabBar
      selectedIndex={state.index}
      tabs={TABS.map(({ name, icon, selectedIcon }) => ({
        icon,
        selectedIcon,
        label: t(`common.tabs.${name}`),
        onPress: () => navigation.navigate(name),
      }))}
    />
  );
}

function renderTabBar(props: BottomTabBarProps) {
  return <AppTabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={renderTabBar}>
      {TABS.map(({ name, getComponent }) => (
        <Tab.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tab.Navigator>
  );
}
