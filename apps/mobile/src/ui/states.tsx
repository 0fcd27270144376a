import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStrings } from '../i18n';
import { common } from '../i18n/common';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { GUTTER, RADIUS, space, useColors } from './theme';

interface EmptyProps {
  icon?: IconName;
  title: string;
  /** What to do next. */
  text?: string;
  children?: ReactNode;
}

export function Empty({ icon, title, text, children }: EmptyProps) {
  return (
    <View style={styles.state}>
      {icon && <Icon name={icon} color="outline" size={36} />}
      <Text variant="title" center style={styles.words}>
        {title}
      </Text>
      {text ? (
        <Text color="muted" center style={styles.words}>
          {text}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export function Failure({ text, onRetry }: { text?: string; onRetry: () => void }) {
  const t = useStrings(common);
  return (
    <Empty icon="alert-circle-outline" title={t.failed} text={text}>
      <Button label={t.retry} onPress={onRetry} />
    </Empty>
  );
}

/** Most reads end sooner than this, and a spinner would only flash. */
const SPINNER_DELAY_MS = 250;

export function Loading() {
  const t = useStrings(common);
  const colors = useColors();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return slow ? (
    <ActivityIndicator aria-label={t.loading} color={colors.accent} style={styles.state} />
  ) : null;
}

/** Shows a query's data, or else its loading or error state. */
export function Loaded<T>({
  query,
  children,
}: {
  query: UseQueryResult<T>;
  children: (data: T) => ReactNode;
}) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? (
    <Failure text={query.error.message} onRetry={() => void query.refetch()} />
  ) : (
    <Loading />
  );
}

export function ProgressBar({ share, label }: { share: number; label: string }) {
  const colors = useColors();
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.rule }]}
    >
      <View style={{ width: `${percent}%`, height: '100%', backgroundColor: colors.accent }} />
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.m, paddingHorizontal: GUTTER, paddingVertical: space.xxl },
  words: { alignSelf: 'stretch' },
  track: { height: 4, alignSelf: 'stretch', borderRadius: RADIUS, overflow: 'hidden' },
});
