import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, Rule, space } from '../../../ui';

/** The buttons under a question, within a thumb's reach. Give each the style `share`. */
export const Footer = ({ children }: { children: ReactNode }) => (
  <View>
    <Rule />
    <View style={styles.buttons}>{children}</View>
  </View>
);

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.s,
    paddingHorizontal: GUTTER,
    paddingVertical: space.s,
  },
  share: { flexGrow: 1 },
});

export const { share } = styles;
