import { displayNumber } from '@traffic-law/core/ids';
import type { ProvisionHead } from '@traffic-law/pack/law';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n';
import { readProvisionAhead } from '../../law';
import { GUTTER, Icon, layout, Row, space, Text, Touchable, useColors, useLargeText } from '../../ui';
import type { SectionLine } from './outline';
import { strings } from './strings';

export function SectionRow({ line, onPress }: { line: SectionLine; onPress: () => void }) {
  const colors = useColors();
  const largeText = useLargeText();
  const { section, depth, open, span } = line;
  const capitals = section.title === section.title.toUpperCase();
  const kicker = [section.label, span.map(displayNumber).join('–')].filter(Boolean).join(' · ');
  return (
    <Touchable
      aria-expanded={open}
      onPress={onPress}
      style={[
        styles.section,
        !largeText && styles.beside,
        { borderColor: depth === 0 ? colors.ink : colors.rule, paddingLeft: Math.min(depth, 3) * space.m },
      ]}
    >
      <View style={largeText ? styles.across : layout.fill}>
        {kicker ? (
          <Text variant="kicker" color="muted">
            {kicker}
          </Text>
        ) : null}
        {section.title ? (
          <Text variant="heading" maxScale={capitals ? 1.7 : undefined} scale={capitals ? 0.86 : 1}>
            {section.title}
          </Text>
        ) : null}
      </View>
      <Icon name={open ? 'remove' : 'add'} color="accent" size={20} />
    </Touchable>
  );
}

interface ProvisionRowProps {
  provision: ProvisionHead;
  selected: boolean;
  onPress: () => void;
}

export function ProvisionRow({
  provision: { id, number, title, lead, inForce },
  selected,
  onPress,
}: ProvisionRowProps) {
  const t = useStrings(strings);
  return (
    <Row
      title={title || lead}
      subtitle={inForce ? undefined : t.notInForce}
      leading={
        number ? (
          <Text variant="heading" color={inForce ? 'accent' : 'muted'} style={styles.number}>
            {displayNumber(number)}
          </Text>
        ) : null
      }
      selected={selected}
      onPressIn={() => readProvisionAhead(id)}
      aria-current={selected}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  section: {
    alignItems: 'flex-end',
    marginHorizontal: GUTTER,
    paddingVertical: space.m,
    borderBottomWidth: 1,
  },
  beside: { flexDirection: 'row', alignItems: 'center', gap: space.m },
  across: { alignSelf: 'stretch' },
  number: { minWidth: 44, flexShrink: 0, alignSelf: 'flex-start' },
});
