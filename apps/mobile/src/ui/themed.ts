import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { useColors, type Colors } from './theme';

/** Styles that use the theme's colours, made once for each theme: an inline style is resolved anew on every render. */
export function themedStyles<T extends Record<string, ViewStyle | TextStyle>>(
  make: (colors: Colors) => T,
): () => T {
  const sheets = new Map<Colors, T>();
  return function useStyles() {
    const colors = useColors();
    const sheet = sheets.get(colors) ?? StyleSheet.create(make(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
}

const known = new Map<string, ViewStyle | TextStyle>();

/** A style that is made once for its key, which must name all that it depends on. */
export function styleFor<T extends ViewStyle | TextStyle>(key: string, make: () => T): T {
  let style = known.get(key);
  if (!style) known.set(key, (style = StyleSheet.create({ style: make() }).style));
  return style as T;
}
