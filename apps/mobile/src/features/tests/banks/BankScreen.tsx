import { formatDate } from '@traffic-law/core/dates';
import { listTopics, type Bank } from '@traffic-law/pack/questions';
import { usePackQuery } from '../../../data/pack';
import { useLanguage, useStrings } from '../../../i18n';
import { common } from '../../../i18n/common';
import { go } from '../../../navigation/go';
import type { ScreenProps } from '../../../navigation/routes';
import { List, Loaded, Screen, Section, Stack, Text } from '../../../ui';
import { AdBanner } from '../../premium';
import { DeadEnd } from '../DeadEnd';
import { knownIn, useBanks, useKnown } from '../packQueries';
import { shared } from '../strings';
import { ProgressRow } from './ProgressRow';
import { StartExam } from './StartExam';
import { strings } from './strings';

function About({ bank }: { bank: Bank }) {
  const t = useStrings(strings);
  const language = useLanguage();
  return (
    <Stack padded gap="l">
      <Stack gap="xs">
        <Text variant="kicker" color={bank.standing === 'official' ? 'good' : 'accent'}>
          {t.standing[bank.standing]} · {bank.date ? formatDate(bank.date) : t.undated}
        </Text>
        <Text variant="title">{bank.title[language]}</Text>
        <Text>{bank.owner[language]}</Text>
        {bank.note && (
          <Text variant="caption" color="muted">
            {bank.note[language]}
          </Text>
        )}
      </Stack>
      <StartExam bank={bank} />
    </Stack>
  );
}

function Topics({ bank }: { bank: Bank }) {
  const t = useStrings(strings);
  const s = useStrings(shared);
  const known = useKnown();
  return (
    <Loaded query={usePackQuery(['topics', bank.id], (db) => listTopics(db, bank.id))}>
      {(topics) => (
        <List
          data={topics}
          extraData={known}
          keyExtractor={({ title }) => title}
          ListHeaderComponent={
            <>
              <About bank={bank} />
              <Section title={t.topics} aside={`${t.known} ${s.of(knownIn(known, bank.id), bank.count)}`} />
            </>
          }
          renderItem={({ item: { title, count } }) => (
            <ProgressRow
              title={title}
              part={knownIn(known, bank.id, title)}
              whole={count}
              onPress={() => go('Practice', { bankId: bank.id, topic: title })}
            />
          )}
        />
      )}
    </Loaded>
  );
}

export function BankScreen({ params }: ScreenProps<'Bank'>) {
  const t = useStrings(strings);
  const { tabs } = useStrings(common);
  return (
    <Screen title={tabs.Tests} scroll={false} footer={<AdBanner />}>
      <Loaded query={useBanks()}>
        {(banks) => {
          const bank = banks.find(({ id }) => id === params.id);
          return bank ? <Topics bank={bank} /> : <DeadEnd title={t.noBank} text={t.comeWithUpdate} />;
        }}
      </Loaded>
    </Screen>
  );
}
