import { useStrings } from '../../i18n';
import { Stack, Text } from '../../ui';
import { strings } from './strings';

export function Origin() {
  const t = useStrings(strings);
  return (
    <Stack padded>
      <Text variant="caption" color="muted">
        {t.origin}
      </Text>
    </Stack>
  );
}
