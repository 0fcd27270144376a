import { useStrings } from '../../i18n';
import { go } from '../../navigation/go';
import { Row, Span } from '../../ui';
import { backupStrings } from './backupStrings';
import { strings } from './strings';
import { useStatusWords } from './useStatusWords';

export function SyncRows() {
  const t = useStrings(strings);
  const backup = useStrings(backupStrings);
  const { headline, cause } = useStatusWords();
  return (
    <>
      <Row
        icon={cause ? 'cloud-offline-outline' : 'sync-outline'}
        title={t.sync}
        subtitle={cause ? <Span color="warn">{`${headline}. ${cause}`}</Span> : headline}
        onPress={() => go('Sync')}
      />
      <Row icon="document-outline" title={backup.title} onPress={() => go('Backup')} />
    </>
  );
}
