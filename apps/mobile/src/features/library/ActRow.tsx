import type { Act } from '@traffic-law/pack/law';
import { useStrings } from '../../i18n';
import { go } from '../../navigation/go';
import { Row } from '../../ui';
import { actContents } from './contents';
import { PinButton } from './PinButton';
import { strings } from './strings';

export function ActRow({ act }: { act: Act }) {
  const t = useStrings(strings);
  return (
    <Row
      strong
      title={act.shortName}
      subtitle={act.asOf ? act.title : `${t.noText} · ${act.title}`}
      onPressIn={() => actContents.readAhead(act.id)}
      onPress={() => go('Act', { id: act.id })}
      action={<PinButton act={act} />}
    />
  );
}
