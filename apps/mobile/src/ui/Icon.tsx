import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import { Text } from 'react-native';
import { useLook, type ColorName } from './theme';
import { styleFor } from './themed';

export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decoration: whatever holds an icon carries the label. The library's own component checks its font on every mount. */
export function Icon({ name, color = 'ink', size = 22 }: IconProps) {
  const { colors, fontScale } = useLook();
  const fontSize = size * Math.min(fontScale, 1.3);
  const style = styleFor(`icon ${fontSize} ${colors[color]}`, () => ({
    fontFamily: 'Ionicons',
    fontSize,
    color: colors[color],
    userSelect: 'none',
  }));
  return (
    <Text aria-hidden allowFontScaling={false} style={style}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}
