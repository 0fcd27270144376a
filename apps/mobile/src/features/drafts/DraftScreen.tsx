import { useQuery } from '@tanstack/react-query';
import { newDraft, type Draft } from '@traffic-law/core/draft';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { usePack, type Pack } from '../../data/pack';
import { useStrings } from '../../i18n';
import { replace } from '../../navigation/go';
import type { Routes, ScreenProps } from '../../navigation/routes';
import { Button, Empty, Loaded, Screen } from '../../ui';
import { wordingList } from '../fabulas';
import { initialCharge } from './charges';
import { DraftEditor } from './DraftEditor';
import { drafts } from './store';
import { strings } from './strings';
import { useStoredDraft } from './useStoredDraft';

async function open(pack: Pack, params: Routes['Draft'], newId: string): Promise<Draft | null> {
  if (params.id) return drafts.get(params.id);
  const [wordings, [previous]] = await Promise.all([wordingList.read(pack), drafts.list({ limit: 1 })]);
  return newDraft(newId, Date.now(), initialCharge(wordings, params), previous);
}

function Opened({ draft }: { draft: Draft }) {
  const stored = useStoredDraft(draft);
  return <DraftEditor key={stored.base.updatedAt} stored={stored} />;
}

export function DraftScreen({ params }: ScreenProps<'Draft'>) {
  const t = useStrings(strings);
  const pack = usePack();
  // Read once for each visit: from then on the form holds the draft.
  const [visit] = useState(randomUUID);
  const query = useQuery({
    queryKey: ['openedDraft', visit],
    queryFn: () => open(pack, params, visit),
    staleTime: Infinity,
    gcTime: 0,
  });
  if (query.data) return <Opened draft={query.data} />;
  return (
    <Screen title={t.draft}>
      <Loaded query={query}>
        {() => (
          <Empty icon="document-outline" title={t.gone} text={t.private}>
            <Button label={t.drafts} onPress={() => replace('Drafts')} />
          </Empty>
        )}
      </Loaded>
    </Screen>
  );
}
