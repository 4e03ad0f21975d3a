import { router, useNavigation, type Href } from 'expo-router';
import { findFocusedRoute } from 'expo-router/react-navigation';
import { goBack } from '@/components/page/go-back';

/** Connects an editor in the root stack, whose first route is the tabs, to the Farms tab. */
export function useFarmsTab() {
  const navigation = useNavigation();
  const tabsState = navigation.getState()?.routes[0]?.state;
  const tabParams: { farmId?: string } | undefined = tabsState && findFocusedRoute(tabsState)?.params;

  /** Closes the editor and opens `href`. An editor opened from Import or Sync status returns there instead. */
  function closeToFarmsTab(href: Href): void {
    const isDirectlyAboveTabs = navigation.getState()?.index === 1;
    if (isDirectlyAboveTabs) router.dismissTo(href, { withAnchor: true });
    else goBack();
  }

  return {
    /** The farm of the Farm detail or Rainfall screen below the editor. */
    visibleFarmId: tabParams?.farmId,
    closeToFarmsTab,
  };
}
