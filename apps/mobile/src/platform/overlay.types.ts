import type { ReactNode } from 'react';

export interface OverlayProps {
  label: string;
  /** Escape, Android's back, or VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}
