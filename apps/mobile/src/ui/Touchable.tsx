import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TARGET } from './theme';
import { themedStyles } from './themed';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** A filled control dims when pressed; any other takes the inset colour. */
  filled?: boolean;
}

/** Anything that can be tapped: large enough for a thumb, and shows the press. */
export function Touchable({ style, filled, disabled, role = 'button', ...rest }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && (filled ? styles.dimmed : styles.pressed),
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { backgroundColor: colors.inset },
  dimmed: { opacity: 0.75 },
  disabled: { opacity: 0.45 },
}));
