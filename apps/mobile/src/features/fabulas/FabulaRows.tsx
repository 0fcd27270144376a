import type { Ref } from '@traffic-law/core/ids';
import { fabulasOfOffence, fabulasOfPart } from '@traffic-law/pack/fabulas';
import { usePackQuery } from '../../data/pack';
import { useStrings } from '../../i18n';
import { go } from '../../navigation/go';
import { Row, Section } from '../../ui';
import { strings } from './strings';

/** A section with the fabulas of an offence or, without one, of a part or an article. Nothing where there are none. */
export function FabulaRows({ offenceId, part = '' }: { offenceId?: string; part?: Ref }) {
  const t = useStrings(strings);
  const { data: fabulas } = usePackQuery(['fabulasOf', offenceId ?? part], (db) =>
    offenceId ? fabulasOfOffence(db, offenceId) : fabulasOfPart(db, part),
  );
  if (!fabulas?.length) return null;
  return (
    <Section title={fabulas.length > 1 ? t.fabulas : t.fabula}>
      {fabulas.map(({ id, title }) => (
        <Row
          key={id}
          icon="create-outline"
          title={title}
          subtitle={t.unofficial}
          onPress={() => go('Fabula', { id })}
        />
      ))}
    </Section>
  );
}
