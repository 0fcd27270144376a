import { displayNumber } from '@traffic-law/core/ids';
import type { Block } from '@traffic-law/pack/law';
import { useStrings } from '../i18n';
import { Text } from '../ui';
import { strings } from './strings';

/** The number of the part that opens at a block, where the source prints none and there is more than one. */
export function unprintedPartAt(blocks: readonly Block[], index: number): string | null {
  const { part, derived } = blocks[index] ?? {};
  if (!part || !derived || blocks.findIndex((block) => block.part === part) !== index) return null;
  return blocks.some((block) => block.part && block.part !== part) ? part : null;
}

export function PartLabel({ part }: { part: string }) {
  const t = useStrings(strings);
  return (
    <Text variant="kicker" color="accent">
      {t.part(displayNumber(part))}
    </Text>
  );
}
