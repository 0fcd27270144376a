import { StyleSheet } from 'react-native';
import { useStrings } from '../../../i18n';
import { go } from '../../../navigation/go';
import { GUTTER, Icon, layout, space, Text, Touchable, useColors, useLargeText } from '../../../ui';
import { strings } from './strings';

/** It stays on screen, so the pitch grows only a little, and in large text leaves its room to the list. */
const MAX_SCALE = 1.3;

export function OwnBanner() {
  const t = useStrings(strings);
  const colors = useColors();
  const largeText = useLargeText();
  return (
    <Touchable
      testID="ad-banner"
      aria-label={`${t.premium}. ${t.pitch}`}
      onPress={() => go('Paywall')}
      style={[styles.banner, { borderColor: colors.rule }]}
    >
      <Text variant="kicker" color="accent" maxScale={largeText ? undefined : MAX_SCALE}>
        {t.premium}
      </Text>
      {!largeText && (
        <Text variant="caption" color="muted" maxScale={MAX_SCALE} style={layout.fill}>
          {t.pitch}
        </Text>
      )}
      <Icon name="chevron-forward" color="outline" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.m,
    paddingHorizontal: GUTTER,
    paddingVertical: space.xs,
    borderTopWidth: 1,
  },
});
