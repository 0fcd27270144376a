import { MINORS_SOURCE } from '@traffic-law/core/sanctions';
import type { PartPenalties } from '@traffic-law/pack/fines';
import { useStrings } from '../../../i18n';
import { previewRef, useCitation } from '../../../law';
import { Row, Section } from '../../../ui';
import { strings } from '../strings';

/** Each body that hears the part, with the article that says so. */
export function Deciders({ penalties: { deciders, decidedBy } }: { penalties: PartPenalties }) {
  const t = useStrings(strings);
  const citation = useCitation();
  const ordered = [
    ...deciders.filter(({ special }) => !special),
    ...deciders.filter(({ special }) => special),
  ];
  return (
    <Section title={t.whoDecides}>
      {deciders.length === 0 && <Row title={t.nobodyNamed} />}
      {ordered.map(({ name, source, scope, special }) => (
        <Row
          key={source}
          title={name}
          subtitle={[scope && special ? t.onlySome(scope) : scope, citation(source)]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => previewRef(source)}
        />
      ))}
      {decidedBy.some((kind) => kind !== 'court') && (
        <Row title={t.minors} subtitle={citation(MINORS_SOURCE)} onPress={() => previewRef(MINORS_SOURCE)} />
      )}
    </Section>
  );
}
