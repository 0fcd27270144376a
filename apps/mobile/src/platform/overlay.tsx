import { useLayoutEffect } from 'react';
import { Keyboard, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { OverlayProps } from './overlay.types';

/** Covers the whole app, and any overlay that was mounted before it. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  // A keyboard left open for a field beneath would cover the overlay's foot.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  // iOS silently refuses a second Modal from a screen that already shows one.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>
      <View collapsable={false} onAccessibilityEscape={onClose} style={{ flex: 1 }}>
        {children}
      </View>
    </FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
