import { ScrollView } from 'react-native';
import { useStrings } from '../../i18n';
import { common } from '../../i18n/common';
import { Button, IconButton, Inline, Row, Section, Stack, Text } from '../../ui';
import { forgetQuery, recentQueries } from './recents';
import { EXAMPLES, strings } from './strings';

/** What an empty field offers: the recent queries, and examples of what can be typed. */
export function Suggestions({ onChoose }: { onChoose: (query: string) => void }) {
  const t = useStrings(strings);
  const { clear } = useStrings(common);
  const recent = recentQueries.use();
  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      {recent.length > 0 && (
        <Section
          title={t.recent}
          aside={<Button kind="plain" label={clear} onPress={() => void recentQueries.set([])} />}
        >
          {recent.map((query) => (
            <Row
              key={query}
              testID="recent"
              icon="time-outline"
              title={query}
              onPress={() => onChoose(query)}
              action={
                <IconButton
                  icon="close"
                  color="muted"
                  label={t.forget(query)}
                  onPress={() => forgetQuery(query)}
                />
              }
            />
          ))}
        </Section>
      )}
      <Section title={t.examples}>
        <Stack padded>
          <Text color="muted">{t.examplesAbout}</Text>
          <Inline>
            {EXAMPLES.map((query) => (
              <Button key={query} label={query} onPress={() => onChoose(query)} />
            ))}
          </Inline>
        </Stack>
      </Section>
    </ScrollView>
  );
}
