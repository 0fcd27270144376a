import { useQuery } from '@tanstack/react-query';
import type { PackChanges } from '@traffic-law/pack/changes';
import { useEffect, useMemo, useState } from 'react';
import { readChanges, usePack, type ChangesNote } from '../../data/pack';
import { useStrings } from '../../i18n';
import { Empty, FilterBar, List, Loaded, Screen, Section, Stack, Text } from '../../ui';
import { ownProvisionIds } from '../notes';
import { AdBanner } from '../premium';
import { ActRow, FineRow, ProvisionRow } from './ChangeRows';
import { dayOf } from './dayOf';
import { fineLines, provisionLines, type Line } from './lines';
import { changesSeen } from './seen';
import { strings } from './strings';

const VIEWS = ['provisions', 'fines'] as const;

function ChangeList({ note, changes, own }: { note: ChangesNote; changes: PackChanges; own: Set<string> }) {
  const t = useStrings(strings);
  const [view, setView] = useState<(typeof VIEWS)[number]>('provisions');
  const [opened, setOpened] = useState<Record<string, boolean>>({});
  const lines = useMemo(
    () => (view === 'fines' ? fineLines : provisionLines)(changes, own, t),
    [view, changes, own, t],
  );

  function render({ item: line }: { item: Line }) {
    if (line.type === 'heading') return <Section title={line.title} aside={line.aside} />;
    if (line.type === 'fine') return <FineRow change={line.change} />;
    if (line.type === 'act') return <ActRow change={line.change} />;
    const open = opened[line.key] ?? false;
    return (
      <ProvisionRow
        change={line.change}
        open={open}
        onToggle={() => setOpened({ ...opened, [line.key]: !open })}
      />
    );
  }

  return (
    <>
      {note.fines > 0 && (
        <FilterBar
          label={t.whatChanged}
          value={view}
          onChange={setView}
          options={VIEWS.map((value) => ({ value, label: t.views[value] }))}
        />
      )}
      <List
        key={view}
        data={lines}
        renderItem={render}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        ListHeaderComponent={
          <Stack padded gap="xs">
            <Text variant="title">{t.updateOf(dayOf(note.publishedAt))}</Text>
            {note.provisions > 0 && <Text color="muted">{t.summary(note.provisions, note.fines)}</Text>}
          </Stack>
        }
      />
    </>
  );
}

export function ChangesScreen() {
  const t = useStrings(strings);
  const note = usePack().changes;
  const query = useQuery({
    queryKey: ['changes', note?.file],
    queryFn: async () => ({ changes: note && (await readChanges(note)), own: await ownProvisionIds() }),
    structuralSharing: false,
    refetchOnWindowFocus: false,
    gcTime: 0,
  });
  useEffect(() => {
    if (note && changesSeen.get() !== note.publishedAt) void changesSeen.set(note.publishedAt);
  }, [note]);

  return (
    <Screen title={t.whatChanged} scroll={query.data?.changes == null} footer={<AdBanner />}>
      <Loaded query={query}>
        {({ changes, own }) =>
          note && changes ? (
            <ChangeList {...{ note, changes, own }} />
          ) : (
            <Empty icon="git-compare-outline" title={t.nothing} text={t.nothingAbout} />
          )
        }
      </Loaded>
    </Screen>
  );
}
