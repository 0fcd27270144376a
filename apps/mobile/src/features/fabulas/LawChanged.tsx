import { useStrings } from '../../i18n';
import { Notice } from '../../ui';
import { strings } from './strings';

export function LawChanged() {
  const t = useStrings(strings);
  return <Notice tone="warn" title={t.lawChanged} text={t.lawChangedTip} />;
}
