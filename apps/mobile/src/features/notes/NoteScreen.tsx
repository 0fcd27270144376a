import { useRef, useState } from 'react';
import { useRecord } from '../../data/personal';
import { useStrings } from '../../i18n';
import { common } from '../../i18n/common';
import { RefRows } from '../../law';
import { goBack } from '../../navigation/go';
import type { ScreenProps } from '../../navigation/routes';
import { Field, IconButton, Loaded, Screen, shareText, Stack } from '../../ui';
import { removeWithUndo } from './actions';
import { NOTE_LIMIT, notes, type Note } from './records';
import { strings } from './strings';

function Editor({ id, provisionId, stored }: Pick<Note, 'id' | 'provisionId'> & { stored: Note | null }) {
  const t = useStrings(strings);
  // Typed text is held only until it is stored. After that the store speaks, so an edit from another device shows here.
  const [unsaved, setUnsaved] = useState<{ text: string; error?: string; settled?: true } | null>(null);
  const [about] = useState({
    provisionId: stored?.provisionId ?? provisionId,
    createdAt: stored?.createdAt ?? Date.now(),
  });
  const edits = useRef(0);

  async function save(text: string) {
    const edit = ++edits.current;
    if (text.length > NOTE_LIMIT) return setUnsaved({ text, error: t.tooLong(NOTE_LIMIT) });
    setUnsaved({ text });
    const blank = text.trim() === '';
    const saved = await (blank ? notes.remove(id) : notes.put({ id, ...about, text, updatedAt: Date.now() }));
    if (edit !== edits.current) return;
    if (!saved) setUnsaved({ text, error: t.notSaved });
    else if (!blank) setUnsaved({ text, settled: true });
  }

  const [seen, setSeen] = useState(stored);
  if (stored !== seen) {
    setSeen(stored);
    if (unsaved?.settled && stored) setUnsaved(null);
  }

  return (
    <>
      {about.provisionId && <RefRows refs={[about.provisionId]} />}
      <Stack padded>
        <Field
          multiline
          autoFocus={!stored}
          label={t.noteText}
          hint={t.savedAsTyped}
          error={unsaved?.error}
          value={unsaved?.text ?? stored?.text ?? ''}
          onChangeText={save}
          style={{ minHeight: 260 }}
        />
      </Stack>
    </>
  );
}

export function NoteScreen({ params: { id, provisionId } }: ScreenProps<'Note'>) {
  const t = useStrings(strings);
  const words = useStrings(common);
  const query = useRecord(notes, id);
  const note = query.data;

  function remove(gone: Note) {
    goBack();
    void removeWithUndo(notes, gone, t.noteDeleted);
  }

  return (
    <Screen
      title={t.note}
      actions={
        note && (
          <>
            <IconButton icon="share-outline" label={words.share} onPress={() => void shareText(note.text)} />
            <IconButton icon="trash-outline" label={words.delete} onPress={() => remove(note)} />
          </>
        )
      }
    >
      <Loaded query={query}>
        {(stored) => <Editor key={id} id={id} provisionId={provisionId ?? null} stored={stored} />}
      </Loaded>
    </Screen>
  );
}
