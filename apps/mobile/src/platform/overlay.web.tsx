import { Modal } from 'react-native';
import type { OverlayProps } from './overlay.types';

export const Overlay = ({ label, onClose, children }: OverlayProps) => (
  <Modal transparent aria-label={label} onRequestClose={onClose}>
    {children}
  </Modal>
);
