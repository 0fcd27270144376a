import { View } from 'react-native';
import { useStrings } from '../../../i18n';
import { GUTTER, Inline, layout, ProgressBar, Rule, space, Text, Touchable } from '../../../ui';
import { shared } from '../strings';

interface ProgressRowProps {
  title: string;
  subtitle?: string;
  part: number;
  whole: number;
  onPress: () => void;
}

/** A bank or a topic, with how much of it is known. */
export function ProgressRow({ title, subtitle, part, whole, onPress }: ProgressRowProps) {
  const s = useStrings(shared);
  return (
    <View>
      <Touchable onPress={onPress} style={[layout.padded, { gap: space.xs }]}>
        <Text variant={subtitle ? 'heading' : 'body'}>{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
        <Inline gap="m">
          <View aria-hidden style={layout.fill}>
            <ProgressBar share={part / whole} label={title} />
          </View>
          <Text variant="caption" color={part === whole ? 'good' : 'muted'} style={COUNT}>
            {s.of(part, whole)}
          </Text>
        </Inline>
      </Touchable>
      <View style={{ marginHorizontal: GUTTER }}>
        <Rule />
      </View>
    </View>
  );
}

const COUNT = { minWidth: 64, textAlign: 'right' } as const;
