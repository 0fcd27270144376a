import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { RADIUS, space, useColors, useLargeText } from './theme';

const TONES = {
  info: { icon: 'information-circle-outline', ink: 'muted', ground: 'inset' },
  good: { icon: 'checkmark-circle-outline', ink: 'good', ground: 'goodTint' },
  warn: { icon: 'warning-outline', ink: 'warn', ground: 'warnTint' },
  bad: { icon: 'alert-circle-outline', ink: 'bad', ground: 'badTint' },
} as const;

interface NoticeProps {
  tone?: keyof typeof TONES;
  title?: string;
  text?: ReactNode;
  /** What to do about it: a button or a link. */
  children?: ReactNode;
}

export function Notice({ tone = 'info', title, text, children }: NoticeProps) {
  const colors = useColors();
  const largeText = useLargeText();
  const { icon, ink, ground } = TONES[tone];
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: colors[ground] }, !largeText && styles.beside]}
    >
      <Icon name={icon} color={ink} size={20} />
      <View style={[styles.words, !largeText && { flex: 1 }]}>
        {title ? (
          <Text variant="label" color={tone === 'info' ? 'ink' : ink} maxScale={2.2}>
            {title}
          </Text>
        ) : null}
        {text ? <Text>{text}</Text> : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.s, padding: space.m, borderRadius: RADIUS },
  beside: { flexDirection: 'row' },
  words: { gap: space.xs },
});
