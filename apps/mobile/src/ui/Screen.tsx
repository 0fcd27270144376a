import { useFocusEffect, useRoute } from '@react-navigation/native';
import { useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStrings } from '../i18n';
import { common } from '../i18n/common';
import { goBack, isTab } from '../navigation/go';
import { setPageTitle } from '../platform/pageTitle';
import { focusScreen } from '../platform/screenFocus';
import { IconButton } from './Button';
import { styles as layout } from './layout';
import { Text } from './Text';
import { GUTTER, space, TARGET, useColors } from './theme';

interface ScreenProps {
  /** Short: a page's long subject goes in its body. */
  title: string;
  /** Icon buttons at the right of the title. */
  actions?: ReactNode;
  /** False when the child scrolls by itself, as a `List` does. */
  scroll?: boolean;
  /** Uses a tablet's whole width. */
  wide?: boolean;
  /** Stays under the content, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen's frame: a masthead on a tab's first screen, a back button and title on any other. */
export function Screen({ title, actions, scroll = true, wide, footer, children }: ScreenProps) {
  const t = useStrings(common);
  const colors = useColors();
  const first = isTab(useRoute().name);
  const width = !wide && layout.measure;
  const frame = useRef<View>(null);

  useFocusEffect(useCallback(() => focusScreen(frame.current), []));
  useFocusEffect(useCallback(() => setPageTitle(`${title} · ${t.appName}`), [t, title]));

  return (
    <View ref={frame} testID="screen" style={[layout.fill, { backgroundColor: colors.paper }]}>
      <View style={!first && { borderBottomWidth: 1, borderColor: colors.rule }}>
        <View style={[styles.header, first && styles.masthead, width]}>
          {!first && <IconButton icon="arrow-back" label={t.back} onPress={goBack} />}
          <Text
            role="heading"
            aria-level={1}
            variant={first ? 'display' : 'heading'}
            maxScale={1.25}
            style={layout.fill}
          >
            {title}
          </Text>
          {actions}
        </View>
      </View>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, width]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[layout.fill, width]}>{children}</View>
      )}
      {footer ? <View style={width}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET + space.xs,
    paddingHorizontal: space.xs,
  },
  masthead: { paddingLeft: GUTTER, paddingTop: space.l },
  content: { paddingBottom: space.xxl },
});
