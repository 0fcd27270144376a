import { useDeferredValue, useState } from 'react';
import { useStrings } from '../../../i18n';
import { common } from '../../../i18n/common';
import type { ScreenProps } from '../../../navigation/routes';
import { FilterBar, Loaded, Screen, SearchField, Stack } from '../../../ui';
import { AdBanner } from '../../premium';
import { strings } from '../strings';
import { useCatalogue } from '../useCatalogue';
import { OffenceList } from './OffenceList';

export function FinesScreen({ params }: ScreenProps<'Fines'>) {
  const t = useStrings(strings);
  const { all } = useStrings(common);
  const [typed, setTyped] = useState(params.q ?? '');
  const [topicId, setTopicId] = useState<string | null>(null);
  const query = useDeferredValue(typed);
  const catalogue = useCatalogue();
  const topics = catalogue.data?.topics.map(({ id, title }) => ({ value: id, label: title })) ?? [];
  return (
    <Screen title={t.fines} scroll={false} footer={<AdBanner />}>
      <Stack padded style={{ paddingBottom: 0 }}>
        <SearchField label={t.filter} value={typed} onChangeText={setTyped} />
      </Stack>
      {/* Typed words are looked for in every topic: one chosen earlier would hide the answer. */}
      {!typed.trim() && (
        <FilterBar
          label={t.topic}
          options={[{ value: null, label: all }, ...topics]}
          value={topicId}
          onChange={setTopicId}
        />
      )}
      <Loaded query={catalogue}>
        {(loaded) => <OffenceList {...loaded} query={query} topicId={topicId} />}
      </Loaded>
    </Screen>
  );
}
