import type { DayKind } from '@traffic-law/core/shifts';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, RADIUS, Text, Touchable, useColors, type ColorName, type IconName } from '../../ui';
import { palettes } from '../../ui/theme';

/** Each kind has its own sign as well as its own ground, so that colour is never the only clue. */
export const KIND_LOOKS: Record<DayKind, { icon: IconName; ground: ColorName; ink: ColorName }> = {
  day: { icon: 'sunny-outline', ground: 'mark', ink: 'ink' },
  night: { icon: 'moon', ground: 'ink', ink: 'paper' },
  off: { icon: 'remove-outline', ground: 'paper', ink: 'muted' },
  leave: { icon: 'airplane-outline', ground: 'goodTint', ink: 'good' },
};

/** In the dark theme ink is nearly white, and a grid of it would dazzle. */
const DIM_NIGHT = { ...KIND_LOOKS.night, ground: 'rule', ink: 'ink' } as const;

interface KindCellProps {
  kind: DayKind;
  number: number;
  label: string;
  ringed?: boolean;
  edited?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** A day of the calendar or of a cycle. */
export function KindCell({ kind, number, label, ringed, edited, style, onPress }: KindCellProps) {
  const colors = useColors();
  const { icon, ground, ink } = kind === 'night' && colors === palettes.dark ? DIM_NIGHT : KIND_LOOKS[kind];
  return (
    <Touchable
      filled={kind !== 'off'}
      aria-label={label}
      onPress={onPress}
      style={[styles.ring, { borderColor: ringed ? colors.accent : 'transparent' }, style]}
    >
      <View style={[styles.cell, kind !== 'off' && { backgroundColor: colors[ground] }]}>
        <Text variant="heading" color={ink} maxScale={1.3}>
          {number}
        </Text>
        <Icon name={icon} color={ink} size={15} />
        {edited && <View style={[styles.dot, { backgroundColor: colors[ink] }]} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { borderWidth: 2, borderRadius: RADIUS + 2 },
  cell: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 3,
    borderRadius: RADIUS,
  },
  dot: { position: 'absolute', top: 3, right: 3, width: 5, height: 5, borderRadius: 3 },
});
