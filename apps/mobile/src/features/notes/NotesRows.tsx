import { useStrings } from '../../i18n';
import { go } from '../../navigation/go';
import { Row } from '../../ui';
import { strings } from './strings';

export function NotesRows() {
  const t = useStrings(strings);
  return (
    <>
      <Row icon="create-outline" title={t.notes} onPress={() => go('Notes')} />
      <Row icon="bookmark-outline" title={t.bookmarks} onPress={() => go('Bookmarks')} />
    </>
  );
}
