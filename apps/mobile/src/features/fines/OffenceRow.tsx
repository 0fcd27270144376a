import { briefOf, describeSubject } from '@traffic-law/core/sanctions';
import type { Offence } from '@traffic-law/pack/fines';
import { memo } from 'react';
import { useLanguage, useStrings } from '../../i18n';
import { go } from '../../navigation/go';
import { Row, Span } from '../../ui';
import { strings } from './strings';
import { useBodies } from './useBodies';

/** An offence with its sum, the rest of its penalty and who decides. A tap opens its page. */
export const OffenceRow = memo(function OffenceRow({ offence }: { offence: Offence }) {
  const t = useStrings(strings);
  const language = useLanguage();
  const { id, title, citation, liabilities, decidedBy } = offence;
  const bodies = useBodies(decidedBy);
  const brief = briefOf(liabilities, language);
  const [first] = liabilities;
  const whom =
    first && liabilities.some(({ subject }) => subject !== first.subject) && describeSubject(first, language);
  const lines = brief ? [...(brief.isSum ? [] : [brief.headline]), ...brief.rest] : [t.readTheText];
  const rest = lines.join(', ').replaceAll(', +', ' +');
  return (
    <Row
      testID="offence"
      title={title}
      subtitle={
        <>
          {rest ? <Span color="accent">{`${rest}\n`}</Span> : null}
          {[citation, whom, bodies].filter(Boolean).join(' · ')}
        </>
      }
      value={brief?.isSum ? brief.headline : undefined}
      onPress={() => go('Fine', { offenceId: id })}
    />
  );
});
