import type { View } from 'react-native';

/** A phone's own navigation moves the screen reader to a new screen, and back. */
export const focusScreen: (screen: View | null) => (() => void) | undefined = () => undefined;
