import { useStrings } from '../../i18n';
import { Stack, Text } from '../../ui';
import { strings } from './strings';

/** The notice that the app is unofficial, and where its texts come from. */
export function Disclaimer() {
  const t = useStrings(strings);
  return (
    <Stack gap="s">
      <Text variant="heading">{t.unofficial}</Text>
      <Text>{t.disclaimer}</Text>
      <Text variant="caption" color="muted">
        {t.source}
      </Text>
      <Text variant="caption" color="muted">
        {t.ownContent}
      </Text>
    </Stack>
  );
}
