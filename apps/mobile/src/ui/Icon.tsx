import Ionicons from '@expo/vector-icons/Ionicons';
import { useLook, type ColorName } from './theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const iconFont = Ionicons.font;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decoration: whatever holds an icon carries the label. */
export function Icon({ name, color = 'ink', size = 22 }: IconProps) {
  const { colors, fontScale } = useLook();
  return <Ionicons aria-hidden name={name} color={colors[color]} size={size * Math.min(fontScale, 1.3)} />;
}
