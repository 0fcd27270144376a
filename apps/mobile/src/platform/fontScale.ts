import { useWindowDimensions } from 'react-native';

/** The system's text size, where 1 is the default. */
export const useFontScale = (): number => useWindowDimensions().fontScale;
