import { useRecords } from '../../../data/personal';
import { useLanguage, useStrings } from '../../../i18n';
import { common } from '../../../i18n/common';
import { go } from '../../../navigation/go';
import { Empty, Loaded, Row, Screen, Section, Stack } from '../../../ui';
import { AdBanner } from '../../premium';
import { ResumeNotice } from '../exam/ResumeNotice';
import { knownIn, useBanks, useKnown } from '../packQueries';
import { MISTAKES, progress, useRunningExams } from '../records';
import { shared } from '../strings';
import { ProgressRow } from './ProgressRow';
import { strings } from './strings';

function Banks() {
  const t = useStrings(strings);
  const s = useStrings(shared);
  const language = useLanguage();
  const known = useKnown();
  return (
    <Loaded query={useBanks()}>
      {(banks) =>
        banks.length === 0 ? (
          <Empty title={t.noBanks} text={t.comeWithUpdate} />
        ) : (
          banks.map(({ id, title, owner, standing, cards, count }) => (
            <ProgressRow
              key={id}
              title={title[language]}
              subtitle={`${owner[language]}\n${t.standing[standing]} · ${(cards ? t.cards : s.questions)(count)}`}
              part={knownIn(known, id)}
              whole={count}
              onPress={() => go('Bank', { id })}
            />
          ))
        )
      }
    </Loaded>
  );
}

export function TestsScreen() {
  const t = useStrings(strings);
  const s = useStrings(shared);
  const { tabs } = useStrings(common);
  const mistakes = useRecords(progress, MISTAKES).data?.length;
  const running = useRunningExams()?.[0];
  return (
    <Screen title={tabs.Tests} footer={<AdBanner />}>
      {running && (
        <Stack padded>
          <ResumeNotice exam={running} />
        </Stack>
      )}
      <Section title={t.banks}>
        <Banks />
      </Section>
      <Section title={t.results}>
        <Row
          strong
          icon="refresh-outline"
          title={s.mistakes}
          subtitle={t.mistakesAbout}
          value={mistakes ? String(mistakes) : undefined}
          onPress={() => go('Mistakes')}
        />
        <Row
          strong
          icon="stats-chart-outline"
          title={s.history}
          subtitle={t.historyAbout}
          onPress={() => go('History')}
        />
      </Section>
    </Screen>
  );
}
