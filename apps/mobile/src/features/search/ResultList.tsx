import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { usePack } from '../../data/pack';
import { useStrings } from '../../i18n';
import { Button, GUTTER, List, Section, space, Span, Text, type ListHandle } from '../../ui';
import { arrange, type Line } from './arrange';
import { ResultRow } from './ResultRow';
import type { Results } from './results';
import { strings } from './strings';

const NONE: string[] = [];

export function ResultList({ results, onOpen }: { results: Results; onOpen: () => void }) {
  const t = useStrings(strings);
  const { acts } = usePack();
  const list = useRef<ListHandle<Line>>(null);
  const [unfolded, setUnfolded] = useState({ results, actIds: NONE });
  const opened = unfolded.results === results ? unfolded.actIds : NONE;
  const lines = useMemo(() => arrange(results.answer, opened), [results, opened]);
  const { corrected } = results.answer;

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [results]);

  const renderLine = ({ item }: { item: Line }) => {
    switch (item.type) {
      case 'heading':
        return <Section title={t[item.title]} />;
      case 'act':
        return <Section title={acts.get(item.actId)?.shortName ?? item.actId} aside={t.found(item.count)} />;
      case 'hit':
        return <ResultRow results={results} match={item.match} onOpen={onOpen} />;
      case 'more':
        return (
          <Button
            kind="plain"
            label={t.more(item.count)}
            style={styles.more}
            onPress={() => setUnfolded({ results, actIds: [...opened, item.actId] })}
          />
        );
    }
  };

  return (
    <List
      ref={list}
      data={lines}
      renderItem={renderLine}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={
        corrected ? (
          <Text role="status" color="muted" style={styles.corrected}>
            {t.corrected} <Span color="ink">«{corrected}»</Span>
          </Text>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  corrected: { paddingHorizontal: GUTTER, paddingTop: space.m },
  more: { alignSelf: 'flex-start' },
});
