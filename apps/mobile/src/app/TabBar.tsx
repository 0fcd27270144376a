import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { useUnreadSignals } from '../features/signals';
import { useStrings } from '../i18n';
import { common } from '../i18n/common';
import { TABS, type Tab } from '../navigation/routes';
import { useKeyboardShown } from '../platform/keyboard';
import { Icon, layout, space, Text, Touchable, useColors, useLook, type IconName } from '../ui';
import { ToastHost } from '../ui/toast';

const ICONS: Record<Tab, [idle: IconName, chosen: IconName]> = {
  Library: ['book-outline', 'book'],
  Search: ['search-outline', 'search'],
  Tools: ['construct-outline', 'construct'],
  Tests: ['school-outline', 'school'],
  Profile: ['person-outline', 'person'],
};

/** Five labels fit a narrow phone only near the default size; past it the icons grow and stand alone. */
const LABELS_UP_TO = 1.35;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const t = useStrings(common);
  const colors = useColors();
  const labelled = useLook().fontScale <= LABELS_UP_TO;
  const unread = useUnreadSignals();
  // The frame ends at the keyboard's top, where the tabs and the home bar's inset would crowd out the form.
  const typing = useKeyboardShown();

  function open(index: number) {
    const route = state.routes[index];
    if (!route) return;
    // The tab's stack hears this, and returns to its first screen if the tab is already open.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(route.name);
  }

  return (
    <View
      role="navigation"
      style={{
        borderTopWidth: typing ? 0 : 1,
        borderColor: colors.ink,
        backgroundColor: colors.paper,
        paddingBottom: typing ? 0 : insets.bottom,
      }}
    >
      <ToastHost />
      <View role="tablist" style={[layout.measure, styles.tabs, typing && styles.hidden]}>
        {TABS.map((tab, index) => {
          const chosen = index === state.index;
          const color = chosen ? 'accent' : 'muted';
          const badge = tab === 'Profile' && unread > 0;
          return (
            <Touchable
              key={tab}
              role="tab"
              aria-selected={chosen}
              aria-label={badge ? `${t.tabs[tab]} (${unread})` : t.tabs[tab]}
              onPress={() => open(index)}
              style={styles.tab}
            >
              <View>
                <Icon name={ICONS[tab][chosen ? 1 : 0]} color={color} />
                {badge && (
                  <View
                    style={[styles.badge, { backgroundColor: colors.accent, borderColor: colors.paper }]}
                  />
                )}
              </View>
              {labelled && (
                <Text variant="caption" color={color} maxScale={1} scale={0.88}>
                  {t.tabs[tab]}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  hidden: { display: 'none' },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: space.s,
    paddingBottom: space.xs,
  },
  badge: { position: 'absolute', top: -3, right: -7, width: 13, height: 13, borderRadius: 7, borderWidth: 2 },
});
