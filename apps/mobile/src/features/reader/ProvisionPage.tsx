import { getSurroundings, type Act, type Provision } from '@traffic-law/pack/law';
import { useEffect, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePackQuery } from '../../data/pack';
import { withPremium } from '../../data/premium';
import { WartimeRows } from '../../law';
import type { Routes } from '../../navigation/routes';
import { Later, layout, space, Stack } from '../../ui';
import { rememberRead } from '../library';
import { BookmarkSheet, OwnMarginalia, startNote, usePlacedBookmarks } from '../notes';
import { Afterword } from './Afterword';
import { FindBar, PickingBar, Toolbar } from './bars';
import { byBlock, wordMarks } from './marks';
import { Paragraph } from './Paragraph';
import { ProvisionHeader } from './ProvisionHeader';
import { useFind } from './useFind';
import { useGrowingCount } from './useGrowingCount';
import { useScrollToBlock, type Spot } from './useScrollToBlock';

interface ProvisionPageProps {
  provision: Provision;
  act: Act;
  opening: Routes['Reader'];
  onTurn: (id: string) => void;
}

const READ_AFTER_MS = 400;

/** The first block needs no scrolling, which would only hide the heading. */
function openingSpot({ blocks }: Provision, { part, block }: Routes['Reader']): Spot | null {
  const index = block ? Number(block) : blocks.findIndex((each) => part && each.part === part);
  return index > 0 && blocks[index] ? { index } : null;
}

export function ProvisionPage({ provision, act, opening, onTurn }: ProvisionPageProps) {
  const { id, blocks } = provision;
  const around = usePackQuery(['surroundings', id], (db) => getSurroundings(db, provision)).data;
  const placed = usePlacedBookmarks(provision);
  const find = useFind(blocks);
  const [mode, setMode] = useState<'reading' | 'finding' | 'picking'>('reading');
  const [picked, setPicked] = useState<number | null>(null);
  const [spot, setSpot] = useState(() => openingSpot(provision, opening));
  const { scroller, page, target, scrollAgain } = useScrollToBlock(spot);
  const count = useGrowingCount(blocks, spot?.index ?? 0);

  useEffect(() => {
    // Not at once: it redraws the Library, and pages that are only flipped past were not read.
    const timer = setTimeout(() => rememberRead(id), READ_AFTER_MS);
    return () => clearTimeout(timer);
  }, [id]);

  const bookmarked = placed.find(({ bookmark }) => bookmark.id === opening.bookmark)?.place;
  const match = find.matches[find.current];
  const [wantedIndex, wantedStart = 0] = match
    ? [match.index, match.start]
    : [bookmarked?.paragraph, bookmarked?.start];
  useEffect(() => {
    if (wantedIndex !== undefined)
      setSpot({ index: wantedIndex, share: wantedStart / (blocks[wantedIndex]?.text.length || 1) });
  }, [blocks, wantedIndex, wantedStart]);

  const searched = useMemo(() => wordMarks(blocks, opening.mark ?? ''), [blocks, opening.mark]);
  const marks = useMemo(() => {
    if (mode === 'finding')
      return byBlock(find.matches.map((each) => (each === match ? { ...each, current: true } : each)));
    return byBlock([
      ...searched,
      ...placed.flatMap(({ place }) => (place ? { ...place, index: place.paragraph } : [])),
    ]);
  }, [find.matches, match, mode, placed, searched]);

  function backToReading() {
    find.setTyped('');
    setPicked(null);
    setSpot(null);
    setMode('reading');
  }

  return (
    <>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => setSpot(null)}
      >
        <View ref={page} collapsable={false} style={[layout.measure, styles.page]}>
          <View onLayout={scrollAgain}>
            <ProvisionHeader provision={provision} act={act} path={around?.path} />
            <WartimeRows target={id} onOpen={({ block }) => setSpot({ index: block })} />
            <OwnMarginalia provisionId={id} placed={placed} onShow={(index) => setSpot({ index })} />
          </View>
          <Stack padded>
            {blocks
              .slice(0, count)
              .map(
                (block, index) =>
                  block.kind !== 'history' && (
                    <Paragraph
                      key={index}
                      ref={index === spot?.index ? target : undefined}
                      provision={provision}
                      index={index}
                      marks={marks.get(index)}
                      onPick={mode === 'picking' ? setPicked : undefined}
                    />
                  ),
              )}
          </Stack>
          {count >= blocks.length && (
            <Later>
              <Afterword provision={provision} act={act} />
            </Later>
          )}
        </View>
      </ScrollView>
      {mode === 'finding' && <FindBar find={find} onClose={backToReading} />}
      {mode === 'picking' && <PickingBar onClose={backToReading} />}
      {mode === 'reading' && (
        <Toolbar
          around={around}
          onTurn={onTurn}
          onFind={() => withPremium(() => setMode('finding'))}
          onBookmark={() => withPremium(() => setMode('picking'))}
          onNote={() => startNote(id)}
        />
      )}
      {picked !== null && <BookmarkSheet provision={provision} paragraph={picked} onClose={backToReading} />}
    </>
  );
}

const styles = StyleSheet.create({ page: { paddingBottom: space.xl } });
