import { useStrings } from '../../../i18n';
import { go } from '../../../navigation/go';
import { Row, Section } from '../../../ui';
import { ManageRow } from './ManageRow';
import { strings } from './strings';
import { useStanding } from './useStanding';

export function PremiumSection() {
  const t = useStrings(strings);
  const standing = useStanding();
  return (
    <Section title={t.section}>
      <Row
        strong
        icon={standing?.tone === 'warn' ? 'warning-outline' : 'ribbon-outline'}
        title={standing?.title ?? t.free}
        subtitle={standing?.text ?? t.freeAbout}
        onPress={() => go('Paywall')}
      />
      <ManageRow />
    </Section>
  );
}
