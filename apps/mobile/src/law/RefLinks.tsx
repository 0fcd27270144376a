import { isSignRef, parseRef, type Ref } from '@traffic-law/core/ids';
import { getHeads } from '@traffic-law/pack/law';
import { StyleSheet } from 'react-native';
import { usePackQuery } from '../data/pack';
import { useStrings } from '../i18n';
import { Inline, Row, space, Text, Touchable } from '../ui';
import { readProvisionAhead } from './lookups';
import { openRef, previewRef } from './previewState';
import { SignPicture } from './SignPicture';
import { strings } from './strings';
import { useCitation } from './useCitation';

/** The provisions behind a statement, as short citations. A tap previews one. */
export function RefLinks({ refs }: { refs: readonly Ref[] }) {
  const citation = useCitation();
  return (
    <Inline style={styles.links}>
      {refs.map((target) => (
        <Touchable key={target} role="link" onPress={() => previewRef(target)} style={styles.link}>
          <Text variant="caption" color="accent" scale={1.1} style={styles.underlined}>
            {citation(target)}
          </Text>
        </Touchable>
      ))}
    </Inline>
  );
}

/** Provisions as rows, with their titles. A tap opens one. */
export function RefRows({ refs }: { refs: readonly Ref[] }) {
  const t = useStrings(strings);
  const citation = useCitation();
  const ids = refs.map((target) => parseRef(target).id);
  const heads = usePackQuery(['heads', ids], (db) => getHeads(db, ids)).data;
  return refs.map((target, index) => {
    const head = heads?.find(({ id }) => id === ids[index]);
    const about = [head?.inForce === false && t.notInForce, head?.title || head?.lead]
      .filter(Boolean)
      .join(' · ');
    return (
      <Row
        key={target}
        strong
        leading={isSignRef(target) && <SignPicture id={target} size={44} />}
        title={citation(target)}
        subtitle={about}
        onPressIn={() => readProvisionAhead(parseRef(target).id)}
        onPress={() => openRef(target)}
      />
    );
  });
}

const styles = StyleSheet.create({
  links: { columnGap: space.l, rowGap: 0 },
  link: { justifyContent: 'center', maxWidth: '100%' },
  underlined: { textDecorationLine: 'underline' },
});
