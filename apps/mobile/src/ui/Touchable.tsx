import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TARGET, useColors } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** A filled control dims when pressed; any other takes the inset colour. */
  filled?: boolean;
}

/** Anything that can be tapped: large enough for a thumb, and shows the press. */
export function Touchable({ style, filled, disabled, role = 'button', ...rest }: TouchableProps) {
  const colors = useColors();
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        { minHeight: TARGET, minWidth: TARGET },
        style,
        pressed && (filled ? { opacity: 0.75 } : { backgroundColor: colors.inset }),
        disabled && { opacity: 0.45 },
      ]}
      {...rest}
    />
  );
}
