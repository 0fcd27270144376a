import type { Segment } from '@traffic-law/core/fabula';
import { useStrings } from '../../i18n';
import { Notice, Stack, Text } from '../../ui';
import { FilledText } from '../fabulas';
import { strings } from './strings';

/** The labels of the fields that are still empty, and the text as it would be copied. */
export function DraftPreview({ segments, missing }: { segments: Segment[]; missing: string[] }) {
  const t = useStrings(strings);
  return (
    <Stack padded>
      {missing.length ? (
        <Notice tone="warn" title={t.missing(missing.length)} text={missing.join(' · ')} />
      ) : (
        <Notice tone="good" text={t.complete} />
      )}
      <FilledText segments={segments} />
      <Text variant="caption" color="muted">
        {t.origin} {t.private}
      </Text>
    </Stack>
  );
}
