import { useStrings } from '../../i18n';
import { go } from '../../navigation/go';
import { Row, Span } from '../../ui';
import { useUnreadSignals } from './news';
import { strings } from './strings';

export function SignalsRow() {
  const t = useStrings(strings);
  const unread = useUnreadSignals();
  return (
    <Row
      icon={unread > 0 ? 'chatbubbles' : 'chatbubbles-outline'}
      title={t.mySignals}
      subtitle={unread > 0 ? <Span color="accent">{t.unread(unread)}</Span> : t.about}
      onPress={() => go('Signals')}
    />
  );
}
