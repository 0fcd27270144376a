import { createAnchor } from '@traffic-law/core/anchors';
import { paragraphsOf, type Provision } from '@traffic-law/pack/law';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { Pressable } from 'react-native';
import { usePack } from '../../data/pack';
import { useStrings } from '../../i18n';
import { common } from '../../i18n/common';
import { Button, Field, Inline, Sheet, space, Stack, Text, toast, useColors } from '../../ui';
import { bookmarks, LABEL_LIMIT } from './records';
import { strings } from './strings';

interface BookmarkSheetProps {
  provision: Provision;
  paragraph: number;
  onClose: () => void;
}

/** Chooses a range by its first and last word, since native selectable text reports no offsets. */
export function BookmarkSheet({ provision, paragraph, onClose }: BookmarkSheetProps) {
  const t = useStrings(strings);
  const { save: saveLabel, saveFailed } = useStrings(common);
  const colors = useColors();
  const edition = usePack().acts.get(provision.actId)?.asOf ?? null;
  const words = useMemo(
    () => [...(provision.blocks[paragraph]?.text ?? '').matchAll(/\S+/g)],
    [provision, paragraph],
  );
  const [taps, setTaps] = useState<number[]>([]);
  const [label, setLabel] = useState('');
  const [error, setError] = useState<string>();
  const [first, last] = taps.length > 0 ? [Math.min(...taps), Math.max(...taps)] : [0, words.length - 1];

  async function save() {
    const start = words[first]?.index ?? 0;
    const end = (words[last]?.index ?? 0) + (words[last]?.[0].length ?? 0);
    const anchor = createAnchor(paragraphsOf(provision), { paragraph, start, end });
    if (!anchor) return setError(t.noWords);
    const now = Date.now();
    const record = {
      id: randomUUID(),
      provisionId: provision.id,
      label: label.trim(),
      anchor,
      edition,
      createdAt: now,
      updatedAt: now,
    };
    if (!(await bookmarks.put(record))) return setError(saveFailed);
    onClose();
    toast(t.bookmarkSaved);
  }

  return (
    <Sheet
      title={t.newBookmark}
      onClose={onClose}
      footer={
        <Stack padded>
          <Button kind="primary" label={saveLabel} onPress={save} />
        </Stack>
      }
    >
      <Stack padded>
        <Field label={t.label} value={label} onChangeText={setLabel} maxLength={LABEL_LIMIT} error={error} />
        <Text variant="caption" color="muted" aria-live="polite">
          {[t.chooseFirst, t.chooseLast, t.chosen][taps.length]}
        </Text>
        <Inline style={{ gap: 0 }}>
          {words.map(([word], index) => {
            const chosen = index >= first && index <= last;
            return (
              <Pressable
                key={index}
                role="checkbox"
                aria-checked={chosen}
                onPress={() => setTaps(taps.length === 1 ? [...taps, index] : [index])}
                style={{
                  maxWidth: '100%',
                  paddingHorizontal: space.xs,
                  paddingVertical: space.s,
                  backgroundColor: chosen ? colors.mark : undefined,
                }}
              >
                <Text variant="law">{word}</Text>
              </Pressable>
            );
          })}
        </Inline>
        {taps.length > 0 && <Button label={t.wholeParagraph} onPress={() => setTaps([])} />}
      </Stack>
    </Sheet>
  );
}
