import type { Block } from '@traffic-law/pack/law';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePack, type Pack } from '../data/pack';
import { BlockView, PictureFrame } from '../law';
import { List, Row, SearchField } from '../ui';
import { features, screens } from './features';

const FIRST_PAUSE_MS = 250;
const PAUSE_MS = 16;

const SAMPLE: Block = { kind: 'sanction', text: 'Зразок 1²', links: [{ start: 0, end: 1, to: '' }] };
const PIXEL = 'data:image/gif;base64,R0lGODlhAQABAAAAACwAAAAAAQABAAACAkQBADs=';

/** Each gives something to draw out of sight, reads a list or evaluates a screen's code. */
const STEPS: ((pack: Pack) => ReactNode)[] = [
  () => <List data={[0]} renderItem={() => <Row title="" />} />,
  () => <BlockView block={SAMPLE} />,
  () => <SearchField label="" value="" editable={false} onChangeText={() => undefined} />,
  () => <PictureFrame uri={PIXEL} size={1} />,
  // A list that fails here is read again, and its failure shown, by its screen.
  ...features
    .filter(({ lists }) => lists)
    .map(
      ({ lists }) =>
        (pack: Pack) =>
          void Promise.allSettled(lists?.().map((list) => list.read(pack)) ?? []),
    ),
  ...Object.values(screens).map((screen) => () => void screen.component()),
];

/** Once the first screen is up, pays a little at a time for the first use of everything else, so that no tap has to. */
export function WarmUp() {
  const pack = usePack();
  const [step, setStep] = useState(-1);
  useEffect(() => {
    if (step >= STEPS.length) return;
    const timer = setTimeout(() => setStep(step + 1), step < 0 ? FIRST_PAUSE_MS : PAUSE_MS);
    return () => clearTimeout(timer);
  }, [step]);
  const drawn = STEPS[step]?.(pack);
  return drawn ? (
    <View id="warm-up" aria-hidden style={styles.outOfSight}>
      {drawn}
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  outOfSight: { position: 'absolute', width: 200, height: 100, opacity: 0, pointerEvents: 'none' },
});
