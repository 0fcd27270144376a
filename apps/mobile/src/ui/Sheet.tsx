import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../i18n';
import { common } from '../i18n/common';
import { IconButton } from './Button';
import { styles as layout } from './layout';
import { Text } from './Text';
import { GUTTER, space, useColors } from './theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays in sight under the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A panel over the foot of the screen, open for as long as it is mounted. Escape and Android's back close it. */
export function Sheet({ title, onClose, footer, children }: SheetProps) {
  const t = useStrings(common);
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { backgroundColor: colors.scrim, paddingTop: insets.top + space.xxl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          style={[
            layout.measure,
            styles.panel,
            { backgroundColor: colors.paper, borderColor: colors.ink, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <Text variant="heading" role="heading" aria-level={2} maxScale={1.5} style={layout.fill}>
              {title}
            </Text>
            <IconButton icon="close" label={t.close} onPress={onClose} />
          </View>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end' },
  panel: { flexShrink: 1, borderTopWidth: 3 },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingLeft: GUTTER },
  content: { paddingBottom: space.s },
});
