import type { TextStyle } from 'react-native';

export const fonts = {
  Ionicons: require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf'),
  Literata: require('@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf'),
  LiterataSemiBold: require('@expo-google-fonts/literata/600SemiBold/Literata_600SemiBold.ttf'),
};

interface Variant {
  size: number;
  line: number;
  /** Large styles grow less than small ones, as the system's own do. */
  maxScale?: number;
  style?: TextStyle;
}

const variants = {
  display: { size: 34, line: 42, maxScale: 1.4, style: { fontFamily: 'LiterataSemiBold' } },
  title: { size: 23, line: 30, maxScale: 1.6, style: { fontFamily: 'LiterataSemiBold' } },
  heading: { size: 17, line: 24, maxScale: 2.1, style: { fontFamily: 'LiterataSemiBold' } },
  law: { size: 17, line: 27, style: { fontFamily: 'Literata' } },
  body: { size: 16, line: 22 },
  label: { size: 16, line: 22, style: { fontWeight: '600' } },
  caption: { size: 13, line: 18 },
  kicker: {
    size: 12,
    line: 18,
    maxScale: 2.2,
    style: { fontWeight: '600', letterSpacing: 0.9, textTransform: 'uppercase' },
  },
} satisfies Record<string, Variant>;

export type TextVariant = keyof typeof variants;

/** A button's or an option's words and a field's single line grow this far, where they still fit a narrow phone whole. */
export const CONTROL_SCALE = 2;

export function typeStyle(
  variant: TextVariant,
  scale: number,
): TextStyle & { fontSize: number; lineHeight: number } {
  const { size, line, maxScale = Infinity, style }: Variant = variants[variant];
  const factor = Math.min(scale, maxScale);
  return { ...style, fontSize: size * factor, lineHeight: line * factor };
}
