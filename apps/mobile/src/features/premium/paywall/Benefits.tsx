import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../i18n';
import { Icon, layout, space, Stack, Text, useLargeText } from '../../../ui';
import { strings } from './strings';

const BENEFITS = [
  ['reading', 'bookmark-outline'],
  ['duty', 'calendar-outline'],
  ['road', 'car-outline'],
  ['ads', 'eye-off-outline'],
] as const;

export function Benefits() {
  const t = useStrings(strings);
  const largeText = useLargeText();
  return (
    <Stack gap="s">
      {BENEFITS.map(([id, icon]) => {
        const [name, detail] = t.benefits[id];
        return (
          <View key={id} style={styles.benefit}>
            {!largeText && <Icon name={icon} color="accent" />}
            <View style={layout.fill}>
              <Text variant="label">{name}</Text>
              {detail ? (
                <Text variant="caption" color="muted">
                  {detail}
                </Text>
              ) : null}
            </View>
          </View>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({ benefit: { flexDirection: 'row', gap: space.m } });
