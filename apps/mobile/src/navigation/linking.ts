import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { isTab, stackOf } from './go';
import { TABS, type Tab } from './routes';

/** Every tab can show every screen, but a screen has one URL, which opens it in its own tab above that tab's first screen. */
export function createLinking(
  screens: Record<string, { path: string; tab: Tab }>,
): LinkingOptions<ParamListBase> {
  const flat = {
    screens: Object.fromEntries(Object.entries(screens).map(([name, { path }]) => [name, path])),
  };
  return {
    prefixes: ['trafficlaw://'],
    getStateFromPath(path) {
      const route = getStateFromPath(path, flat)?.routes[0];
      const tab = route && screens[route.name]?.tab;
      if (!route || !tab) return undefined;
      const routes = isTab(route.name) ? [route] : [{ name: tab }, route];
      return { routes: [{ name: stackOf(tab), state: { index: routes.length - 1, routes } }] };
    },
    getPathFromState(state) {
      const { name = 'Library', params } = findFocusedRoute(state) ?? {};
      const unopenedTab = TABS.find((tab) => stackOf(tab) === name);
      return getPathFromState({ routes: [unopenedTab ? { name: unopenedTab } : { name, params }] }, flat);
    },
  };
}
