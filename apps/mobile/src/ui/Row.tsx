import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { GUTTER, space, TARGET, useLargeText } from './theme';
import { themedStyles } from './themed';
import { Touchable, type TouchableProps } from './Touchable';

export interface RowProps extends Omit<TouchableProps, 'children'> {
  title: ReactNode;
  subtitle?: ReactNode;
  /** Sets the title in the serif: the name of a thing, not a sentence. */
  strong?: boolean;
  icon?: IconName;
  /** Hangs in the left margin: an article's number, a sign's picture. */
  leading?: ReactNode;
  /** Stands at the right, or under the title when text is large: a sum, a count. */
  value?: ReactNode;
  /** A control of its own beside the row, such as a pin. */
  action?: ReactNode;
  selected?: boolean;
}

/** A line of a list, under a hairline. Without `onPress` it only shows. */
export function Row({ title, subtitle, strong, icon, leading, value, action, selected, ...touch }: RowProps) {
  const styles = useStyles();
  const stacked = useLargeText();
  const content = (
    <>
      {icon && !stacked && <Icon name={icon} color="accent" />}
      {leading}
      <View style={stacked ? styles.stackedWords : styles.words}>
        <Text variant={strong ? 'heading' : 'body'}>{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {typeof value === 'string' ? (
        <Text variant="heading" style={!stacked && styles.value}>
          {value}
        </Text>
      ) : (
        value
      )}
      {touch.onPress && !stacked && !action && !value && (
        <Icon name="chevron-forward" color="outline" size={16} />
      )}
    </>
  );
  const frame = [styles.frame, selected && styles.selected];
  const beside = stacked ? styles.aboveAction : styles.besideAction;
  const layout = [styles.content, stacked && styles.stacked, action ? beside : frame];
  const body = touch.onPress ? (
    <Touchable style={layout} {...touch}>
      {content}
    </Touchable>
  ) : (
    <View testID={touch.testID} style={layout}>
      {content}
    </View>
  );
  if (!action) return body;
  return (
    <View style={[stacked ? styles.overAction : styles.withAction, frame]}>
      {body}
      {action}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { marginHorizontal: GUTTER, borderBottomWidth: 1, borderColor: colors.rule },
  selected: { marginHorizontal: 0, paddingHorizontal: GUTTER, backgroundColor: colors.tint },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: TARGET,
    paddingVertical: space.m,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', gap: space.xs },
  withAction: { flexDirection: 'row', alignItems: 'center' },
  besideAction: { flex: 1 },
  overAction: { alignItems: 'flex-end' },
  aboveAction: { alignSelf: 'stretch', paddingBottom: 0 },
  words: { flex: 1, gap: 2 },
  stackedWords: { alignSelf: 'stretch', gap: 2 },
  value: { maxWidth: '45%', textAlign: 'right' },
}));
