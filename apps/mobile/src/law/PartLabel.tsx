import { displayNumber } from '@traffic-law/core/ids';
import { useStrings } from '../i18n';
import { Text } from '../ui';
import { strings } from './strings';

export function PartLabel({ part }: { part: string }) {
  const t = useStrings(strings);
  return (
    <Text variant="kicker" color="accent">
      {t.part(displayNumber(part))}
    </Text>
  );
}
