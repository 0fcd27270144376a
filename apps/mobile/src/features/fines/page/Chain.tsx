import { summaryOf } from '@traffic-law/pack/fines';
import { useLanguage, useStrings } from '../../../i18n';
import { RefRows } from '../../../law';
import { go } from '../../../navigation/go';
import { Row, Section } from '../../../ui';
import { strings } from '../strings';
import { useBodies } from '../useBodies';
import type { Fine } from './readFine';

/** The other links of a stop: the rule and signs broken, the wording for the record, and what a repeat costs. */
export function Chain({ fine: { links, repeat, fabulas } }: { fine: Fine }) {
  const t = useStrings(strings);
  const language = useLanguage();
  const repeatBodies = useBodies(repeat?.decidedBy ?? []);
  const { rules = [], signs = [] } = links ?? {};
  return (
    <>
      {rules.length > 0 && (
        <Section title={t.rules}>
          <RefRows refs={rules} />
        </Section>
      )}
      {fabulas.length > 0 && (
        <Section title={t.fabulas} aside={t.fabulaAbout}>
          {fabulas.map(({ id, title }) => (
            <Row
              key={id}
              testID="fabula-link"
              icon="document-text-outline"
              title={title}
              onPress={() => go('Fabula', { id })}
            />
          ))}
        </Section>
      )}
      {repeat && (
        <Section title={t.repeat}>
          <Row
            strong
            title={summaryOf(repeat, language) || t.readTheText}
            subtitle={[repeat.citation, repeatBodies].filter(Boolean).join(' · ')}
            onPress={() => go('Fine', { part: repeat.ref })}
          />
        </Section>
      )}
      {signs.length > 0 && (
        <Section title={t.signs}>
          <RefRows refs={signs} />
        </Section>
      )}
    </>
  );
}
