import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ComponentType, ReactElement } from 'react';

import { openWaitingLink } from '@/features/links/open-link';
import { WithAlertStrip } from '@/features/staff/alert-strip';
import { useLanguage } from '@/i18n';
import { navigationRef } from '@/router/navigation-ref';
import type { StackParams, TabParams } from '@/router/routes';
import { useNavigationTheme } from '@/theme';
import { inCurrentLanguage } from './in-current-language';
import { overlays, stackScreens, tabScreens } from './screens';
import { useStackOptions } from './stack-options';
import { TabBar } from './tab-bar';

const Stack = createStackNavigator<StackParams>();
const Tab = createBottomTabNavigator<TabParams>();

/** The table's own type has already matched each page to its route's params. */
function listScreens<Table extends object>(table: Table): [keyof Table, ComponentType][] {
  return Object.entries(table) as [keyof Table, ComponentType][];
}

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={inCurrentLanguage}
      tabBar={(props) => <TabBar {...props} />}
    >
      {listScreens(tabScreens).map(([name, page]) => (
        <Tab.Screen key={name} name={name} component={page} />
      ))}
    </Tab.Navigator>
  );
}

export function MainNavigator(): ReactElement {
  const theme = useNavigationTheme();
  // The overlays are redrawn in a new language, but not remounted: they hold running work.
  useLanguage();
  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={openWaitingLink}>
      <WithAlertStrip>
        <Stack.Navigator screenOptions={useStackOptions()}>
          <Stack.Screen name="Tabs" component={Tabs} />
          {listScreens(stackScreens).map(([name, page]) => (
            <Stack.Screen key={name} name={name} component={page} layout={inCurrentLanguage} />
          ))}
        </Stack.Navigator>
      </WithAlertStrip>
      {overlays.map((Overlay, index) => (
        <Overlay key={index} />
      ))}
    </NavigationContainer>
  );
}
