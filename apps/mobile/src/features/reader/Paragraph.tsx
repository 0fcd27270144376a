import { toRef } from '@traffic-law/core/ids';
import { isLawText, unprintedPartAt, type Provision } from '@traffic-law/pack/law';
import { memo, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { BlockView, PartLabel, type Mark } from '../../law';
import { RADIUS, space, Touchable, useColors } from '../../ui';
import { PenaltyLine } from '../fines';

interface ParagraphProps {
  ref?: Ref<View>;
  provision: Provision;
  index: number;
  marks?: readonly Mark[];
  /** Set while the user is choosing a paragraph to bookmark. */
  onPick?: (index: number) => void;
}

export const Paragraph = memo(function Paragraph({ ref, provision, index, marks, onPick }: ParagraphProps) {
  const colors = useColors();
  const block = provision.blocks[index];
  if (!block) return null;
  const partLabel = unprintedPartAt(provision.blocks, index);
  const ofPart = block.part ? provision.blocks.filter(({ part }) => part === block.part) : [];
  // The answer stands above the detail: a disposition can be longer than the screen.
  const opensPunishedPart =
    ofPart[0] === block && ofPart.some((each) => each.kind === 'sanction' && !each.void);
  return (
    <View ref={ref} testID="paragraph" style={(partLabel !== null || opensPunishedPart) && styles.opensPart}>
      {partLabel !== null && <PartLabel part={partLabel} />}
      {opensPunishedPart && <PenaltyLine part={toRef(provision.id, block.part)} />}
      {onPick && isLawText(block) && block.kind !== 'table' ? (
        <Touchable onPress={() => onPick(index)} style={[styles.pickable, { borderColor: colors.outline }]}>
          <View style={styles.inert}>
            <BlockView block={{ ...block, links: undefined }} marks={marks} />
          </View>
        </Touchable>
      ) : (
        <BlockView block={block} marks={marks} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  opensPart: { gap: space.xs, paddingTop: space.s },
  // The frame lies outside the text's own box, so that no line moves when picking starts.
  pickable: {
    minHeight: 0,
    margin: -space.xs - 1,
    padding: space.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: RADIUS,
  },
  inert: { pointerEvents: 'none' },
});
