import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import Sprout from 'lucide-react-native/icons/sprout';
import Tractor from 'lucide-react-native/icons/tractor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar } from '@/components/tab-bar';
import { AddSheet } from './add-sheet';

const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.home', icon: House },
  { routeName: 'plans', labelKey: 'common.tabs.plans', icon: Sprout },
  { routeName: 'market', labelKey: 'common.tabs.market', icon: ChartLine },
  { routeName: '(farms)', labelKey: 'common.tabs.farms', icon: Tractor },
] as const;

export function TabsLayout() {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <MainTabBar {...props} />} />;
}

function MainTabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();

  function openTab(routeName: string): void {
    // The stack of the active tab pops to its first screen on this event.
    const target = state.routes.find(({ name }) => name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName, undefined, { merge: true });
  }

  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);
  const items = TABS.map(({ routeName, labelKey, icon }) => ({
    label: t(labelKey),
    icon,
    isActive: state.routes[state.index]?.name === routeName,
    onPress: () => openTab(routeName),
  }));
  return (
    <>
      <TabBar items={items} centreAction={{ label: t('common.tabs.add'), onPress: () => setIsAddSheetOpen(true) }} />
      {isAddSheetOpen && <AddSheet onClose={() => setIsAddSheetOpen(false)} />}
    </>
  );
}
