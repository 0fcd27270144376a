import type { Ref } from '@traffic-law/core/ids';
import { getRelatedOffences } from '@traffic-law/pack/fines';
import { useState } from 'react';
import { usePackQuery } from '../../data/pack';
import { useStrings } from '../../i18n';
import { Button, Section } from '../../ui';
import { OffenceRow } from './OffenceRow';
import { strings } from './strings';

const AT_FIRST = 5;

interface RelatedOffencesProps {
  /** A rule point, a sign, a marking, an article or a part. */
  target: Ref;
  title?: string;
  /** The id of an offence to leave out. */
  except?: string;
}

/** A section of the offences tied to a provision; nothing if there are none. */
export function RelatedOffences({ target, title, except }: RelatedOffencesProps) {
  const t = useStrings(strings);
  const [unfolded, setUnfolded] = useState<Ref | null>(null);
  const related = usePackQuery(['relatedOffences', target], (db) => getRelatedOffences(db, target)).data;
  const offences = related?.filter(({ id }) => id !== except) ?? [];
  if (offences.length === 0) return null;
  const shown =
    unfolded === target || offences.length <= AT_FIRST + 1 ? offences : offences.slice(0, AT_FIRST);
  return (
    <Section title={title ?? t.related}>
      {shown.map((offence) => (
        <OffenceRow key={offence.id} offence={offence} />
      ))}
      {shown.length < offences.length && (
        <Button kind="plain" label={t.showAll(offences.length)} onPress={() => setUnfolded(target)} />
      )}
    </Section>
  );
}
