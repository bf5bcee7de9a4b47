import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DigestCoordinator } from '@/components/digest/DigestCoordinator';
import { ReminderCoordinator } from '@/components/reminders/ReminderCoordinator';
import { useDesignTokens } from '@/hooks/useDesignTokens';
import { useStoreSelector } from '@/hooks/useStore';
import { selectOpenOutage } from '@/redux/selectors/outageSelectors';
import type { RouteParamList } from '@/types/navigation';

import { DetailRouteLayout } from './DetailRouteLayout';
import { FloatingTabBar } from './FloatingTabBar';
import { DETAIL_ROUTES, TAB_ROUTES } from './routes';

const Tab = createBottomTabNavigator<RouteParamList>();

/** A relaunch during an outage opens Outage Mode, with the Dashboard behind it. */
const OUTAGE_LAUNCH_STATE = {
  index: 1,
  routes: [{ name: 'Dashboard', key: 'dashboard' }, { name: 'OutageMode' }],
  history: [{ type: 'route', key: 'dashboard' }],
} as InitialState;

export function MainNavigator(): ReactElement {
  const { colors } = useDesignTokens();
  const isOutageOpen = useStoreSelector((state) => selectOpenOutage(state) !== undefined);
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer
      theme={theme}
      initialState={isOutageOpen ? OUTAGE_LAUNCH_STATE : undefined}
    >
      <Tab.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <FloatingTabBar {...props} />}
      >
        {TAB_ROUTES.map(({ name, component }) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
        {DETAIL_ROUTES.map(({ name, component }) => (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            getId={({ params }) => JSON.stringify(params)}
            layout={({ route, children }) => (
              <DetailRouteLayout routeKey={route.key}>{children}</DetailRouteLayout>
            )}
          />
        ))}
      </Tab.Navigator>
      <ReminderCoordinator />
      <DigestCoordinator />
    </NavigationContainer>
  );
}
