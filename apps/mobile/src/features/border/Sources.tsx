import { Credit } from '../../feeds';
import { useStrings } from '../../i18n';
import { Section, Stack, Text } from '../../ui';
import { strings } from './strings';

export function Sources({ withEQueue }: { withEQueue: boolean }) {
  const t = useStrings(strings);
  return (
    <Section title={t.sources}>
      <Credit name={t.guard} terms={t.guardTerms} url="https://dpsu.gov.ua/uk/map" />
      {withEQueue && <Credit name={t.eQueueName} terms={t.eQueueTerms} url="https://echerha.gov.ua" />}
      <Stack padded>
        <Text variant="caption" color="muted">
          {t.method}
        </Text>
      </Stack>
    </Section>
  );
}
