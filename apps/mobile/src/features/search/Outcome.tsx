import type { SearchCollection } from '@traffic-law/pack/search';
import { memo } from 'react';
import { ScrollView } from 'react-native';
import { useStrings } from '../../i18n';
import { common } from '../../i18n/common';
import { Button, Empty, Loaded, Stack, Text } from '../../ui';
import { ResultList } from './ResultList';
import type { Results } from './results';
import { strings } from './strings';
import { useResults } from './useResults';

interface OutcomeProps {
  query: string;
  collection: SearchCollection | null;
  onOpen: () => void;
  onWiden: () => void;
}

function NoResults({ results: { answer, collection }, onWiden }: { results: Results; onWiden: () => void }) {
  const t = useStrings(strings);
  const { nothingFound } = useStrings(common);
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      {answer.tooLong ? (
        <Empty icon="cut-outline" title={t.tooLong} text={t.tooLongAbout} />
      ) : answer.tooShort ? (
        <Stack padded>
          <Text color="muted">{t.keepTyping}</Text>
        </Stack>
      ) : (
        <Empty icon="search-outline" title={nothingFound} text={t.shorten}>
          {collection && <Button label={t.everywhere} onPress={onWiden} />}
        </Empty>
      )}
    </ScrollView>
  );
}

/** The results of a query, or why there are none. */
export const Outcome = memo(function Outcome({ query, collection, onOpen, onWiden }: OutcomeProps) {
  return (
    <Loaded query={useResults(query, collection)}>
      {(results) =>
        results.ready.size ? (
          <ResultList results={results} onOpen={onOpen} />
        ) : (
          <NoResults results={results} onWiden={onWiden} />
        )
      }
    </Loaded>
  );
});
