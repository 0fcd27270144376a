import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { Text } from './Text';
import { GUTTER, MEASURE, RADIUS, space, TARGET, useColors } from './theme';
import { Touchable } from './Touchable';

interface Toast {
  text: string;
  action?: { label: string; onPress: () => void };
}

const useToast = create<{ shown?: Toast }>(() => ({}));
const hide = () => useToast.setState({ shown: undefined });

/** A passing message, with an action such as undo. */
export function toast(text: string, action?: Toast['action']): void {
  useToast.setState({ shown: { text, action } });
  AccessibilityInfo.announceForAccessibility(text);
}

/** Floats just above its place in the layout. */
export function ToastHost() {
  const colors = useColors();
  const { shown } = useToast();
  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(hide, shown.action || shown.text.length > 40 ? 7000 : 2500);
    return () => clearTimeout(timer);
  }, [shown]);
  if (!shown) return null;
  const { text, action } = shown;
  return (
    <View style={styles.anchor}>
      <View testID="toast" role="status" style={[styles.toast, { backgroundColor: colors.ink }]}>
        <Text color="paper" maxScale={2} style={styles.text}>
          {text}
        </Text>
        {action && (
          <Touchable
            filled
            style={styles.action}
            onPress={() => {
              hide();
              action.onPress();
            }}
          >
            <Text variant="label" color="paper" maxScale={2} style={styles.underlined}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    bottom: '100%',
    left: 0,
    right: 0,
    alignItems: 'center',
    padding: space.s,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    width: '100%',
    maxWidth: MEASURE,
    minHeight: TARGET,
    paddingHorizontal: GUTTER,
    borderRadius: RADIUS,
  },
  text: { paddingVertical: space.m },
  action: { justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
