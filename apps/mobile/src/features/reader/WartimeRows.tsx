import { displayNumber } from '@traffic-law/core/ids';
import { wartimePartsOf, type Provision } from '@traffic-law/pack/law';
import { useStrings } from '../../i18n';
import { Icon, Row } from '../../ui';
import { strings } from './strings';

interface WartimeRowsProps {
  provision: Provision;
  onShow: (block: number) => void;
}

/** An article opens with its peacetime penalty, and the far heavier wartime one is screens below. */
export function WartimeRows({ provision, onShow }: WartimeRowsProps) {
  const t = useStrings(strings);
  return wartimePartsOf(provision).map(({ part, block, when }) => (
    <Row
      key={part}
      strong
      icon="warning-outline"
      title={t.wartime[when](displayNumber(part))}
      value={<Icon name="arrow-down" color="accent" size={20} />}
      onPress={() => onShow(block)}
    />
  ));
}
