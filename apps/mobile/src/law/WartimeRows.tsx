import { displayNumber, parseRef, type Ref } from '@traffic-law/core/ids';
import { wartimePartsOf, type WartimePart } from '@traffic-law/pack/law';
import { useStrings } from '../i18n';
import { Row } from '../ui';
import { useProvision } from './lookups';
import { strings } from './strings';

interface WartimeRowsProps {
  /** An article, or the part on screen: only parts after it are offered. */
  target: Ref;
  onOpen: (wartime: WartimePart) => void;
}

/** An article's first penalties are for peacetime, and the wartime one can be far heavier. */
export function WartimeRows({ target, onOpen }: WartimeRowsProps) {
  const t = useStrings(strings);
  const { id, part } = parseRef(target);
  const blocks = useProvision(id).data?.blocks ?? [];
  const shownAt = blocks.findIndex((block) => part && block.part === part);
  return wartimePartsOf({ blocks })
    .filter(({ block }) => block > shownAt)
    .map((wartime) => (
      <Row
        key={wartime.part}
        strong
        icon="warning-outline"
        title={t.wartime[wartime.when](displayNumber(wartime.part))}
        onPress={() => onOpen(wartime)}
      />
    ));
}
