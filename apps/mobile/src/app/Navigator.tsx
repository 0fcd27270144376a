import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { View } from 'react-native';
import { PreviewHost } from '../law';
import { isTab, navigationRef, stackOf } from '../navigation/go';
import { createLinking } from '../navigation/linking';
import { TABS, type Tab } from '../navigation/routes';
import { layout, useColors } from '../ui';
import { ConfirmHost } from '../ui/confirm';
import { CrashBoundary } from './CrashBoundary';
import { features, screens } from './features';
import { ScreenHost } from './ScreenHost';
import { TabBar } from './TabBar';
import { WarmUp } from './WarmUp';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();
const linking = createLinking(screens);
const innerScreens = Object.keys(screens).filter((name) => !isTab(name));

function TabStack({ tab }: { tab: Tab }) {
  return (
    <View role="main" style={layout.fill}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {[tab, ...innerScreens].map((name) => (
          <Stack.Screen key={name} name={name} component={ScreenHost} />
        ))}
      </Stack.Navigator>
    </View>
  );
}

export function Navigator() {
  const colors = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.paper } }),
    [colors],
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        backBehavior="history"
        tabBar={(props) => <TabBar {...props} />}
      >
        {TABS.map((tab) => (
          <Tabs.Screen key={tab} name={stackOf(tab)}>
            {() => <TabStack tab={tab} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
      <CrashBoundary fallback={() => null}>
        <PreviewHost />
      </CrashBoundary>
      <ConfirmHost />
      <WarmUp />
      {features.map(
        ({ Background }, index) =>
          Background && (
            <CrashBoundary key={index} fallback={() => null}>
              <Background />
            </CrashBoundary>
          ),
      )}
    </NavigationContainer>
  );
}
