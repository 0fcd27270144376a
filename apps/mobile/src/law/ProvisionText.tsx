import { parseRef, type Ref } from '@traffic-law/core/ids';
import { unprintedPartAt, visibleBlocks } from '@traffic-law/pack/law';
import { Fragment } from 'react';
import { useStrings } from '../i18n';
import { Loaded, Notice, Stack, Text } from '../ui';
import { BlockView } from './BlockView';
import { useProvision } from './lookups';
import { PartLabel } from './PartLabel';
import { strings } from './strings';

interface ProvisionTextProps {
  target: Ref;
  withTitle?: boolean;
  /** Shows only so many paragraphs, and an ellipsis. */
  limit?: number;
}

/** The law's own words for a provision or one of its parts, outside the reader. */
export function ProvisionText({ target, withTitle, limit = Infinity }: ProvisionTextProps) {
  const t = useStrings(strings);
  const { id, part } = parseRef(target);
  return (
    <Loaded query={useProvision(id)}>
      {(provision) => {
        if (!provision) return <Notice text={t.missing} />;
        const all = visibleBlocks(provision.blocks);
        // A notice outside every part is about the whole provision.
        const ofPart = all.filter((block) => block.part === part || (block.kind === 'notice' && !block.part));
        const blocks = part && all.some((block) => block.part === part) ? ofPart : all;
        return (
          <Stack>
            {withTitle && provision.title ? <Text variant="heading">{provision.title}</Text> : null}
            {!provision.inForce && <Notice tone="bad" title={t.notInForce} />}
            {blocks.slice(0, limit).map((block, index) => {
              const label = unprintedPartAt(blocks, index);
              return (
                <Fragment key={index}>
                  {label && <PartLabel part={label} />}
                  <BlockView block={block} />
                </Fragment>
              );
            })}
            {blocks.length > limit && <Text color="muted">…</Text>}
          </Stack>
        );
      }}
    </Loaded>
  );
}
