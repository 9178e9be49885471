import {
  getFocusedRouteNameFromRoute,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';

/** True for a sheet that is presented directly over the Map tab. */
export function useIsOverMap(): boolean {
  const { key } = useRoute();

  return useNavigationState(({ routes: [tabsRoute, firstCoveringRoute] }) => {
    // The focused name is undefined until the user first changes tabs.
    const tabName = (tabsRoute && getFocusedRouteNameFromRoute(tabsRoute)) ?? 'Map';

    return tabName === 'Map' && firstCoveringRoute?.key === key;
  });
}
