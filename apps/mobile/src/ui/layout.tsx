import { StyleSheet, View, type ViewProps } from 'react-native';
import { GUTTER, MEASURE, space, useColors, type SpaceName } from './theme';
import { styleFor } from './themed';

interface GroupProps extends ViewProps {
  gap?: SpaceName;
  /** Keeps the page's gutter. Rows and sections bring their own. */
  padded?: boolean;
}

/** Children one under another. */
export function Stack({ gap = 'm', padded, style, ...rest }: GroupProps) {
  return (
    <View
      style={[styleFor(`gap ${gap}`, () => ({ gap: space[gap] })), padded && styles.padded, style]}
      {...rest}
    />
  );
}

/** Children side by side, wrapping when they do not fit. */
export function Inline({ gap = 's', style, ...rest }: GroupProps) {
  return <Stack gap={gap} style={[styles.inline, style]} {...rest} />;
}

export function Rule({ heavy }: { heavy?: boolean }) {
  const colors = useColors();
  return <View style={{ height: heavy ? 2 : 1, backgroundColor: heavy ? colors.ink : colors.rule }} />;
}

export const styles = StyleSheet.create({
  padded: { paddingHorizontal: GUTTER, paddingVertical: space.m },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  measure: { width: '100%', maxWidth: MEASURE, alignSelf: 'center' },
  fill: { flex: 1 },
});
