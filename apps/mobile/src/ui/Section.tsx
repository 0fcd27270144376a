import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline, Rule } from './layout';
import { Text } from './Text';
import { GUTTER, space } from './theme';

interface SectionProps {
  title: string;
  /** Stands at the right of the title: a count, a plain button. */
  aside?: ReactNode;
  children?: ReactNode;
}

/** A named run of rows, opened by a heavy rule. Without children it is a list's heading. */
export function Section({ title, aside, children }: SectionProps) {
  return (
    <View>
      <View style={styles.head}>
        <Inline style={styles.words}>
          <Text variant="kicker" role="heading" aria-level={2}>
            {title}
          </Text>
          {typeof aside === 'string' ? (
            <Text variant="caption" color="muted" maxScale={2.2}>
              {aside}
            </Text>
          ) : (
            aside
          )}
        </Inline>
        <Rule heavy />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: GUTTER, paddingTop: space.xl, gap: space.xs },
  words: { justifyContent: 'space-between' },
});
