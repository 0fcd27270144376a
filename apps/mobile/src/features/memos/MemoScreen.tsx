import { getMemo, type Memo } from '@traffic-law/pack/memos';
import { usePackQuery } from '../../data/pack';
import { useStrings } from '../../i18n';
import { go, replace } from '../../navigation/go';
import type { ScreenProps } from '../../navigation/routes';
import { Button, Empty, Loaded, Notice, Screen, Section, Stack, Text } from '../../ui';
import { MemoRow, useMemoHeads } from './MemoRow';
import { Origin } from './Origin';
import { Phones } from './Phones';
import { StatementView } from './StatementView';
import { strings } from './strings';

function Onward({ memo: { tool, related } }: { memo: Memo }) {
  const t = useStrings(strings);
  const heads = useMemoHeads().data ?? [];
  const others = related.flatMap((id) => heads.filter((head) => head.id === id));
  if (!tool && !others.length) return null;
  return (
    <Section title={t.next}>
      {tool && (
        <Stack padded>
          <Button kind="primary" label={t.tools[tool]} onPress={() => go(tool)} />
        </Stack>
      )}
      {others.map((other) => (
        <MemoRow key={other.id} memo={other} />
      ))}
    </Section>
  );
}

function Guide({ memo }: { memo: Memo }) {
  const t = useStrings(strings);
  const { title, summary, phones, sections, lawChanged } = memo;
  const all = sections.flatMap(({ statements }) => statements);
  return (
    <>
      <Stack padded>
        <Stack gap="xs">
          <Text variant="kicker" color="muted">
            {t.unofficial}
          </Text>
          <Text variant="title">{title}</Text>
        </Stack>
        {lawChanged && <Notice tone="warn" title={t.lawChanged} text={t.lawChangedTip} />}
        <Text variant="label">{summary}</Text>
        {phones.length > 0 && <Phones phones={phones} />}
      </Stack>
      {sections.map((section, index) => (
        <Section key={index} title={section.title}>
          {section.statements.map((statement) => {
            const number = all.indexOf(statement) + 1;
            return <StatementView key={number} statement={statement} number={number} />;
          })}
        </Section>
      ))}
      <Onward memo={memo} />
      <Origin />
    </>
  );
}

export function MemoScreen({ params: { id } }: ScreenProps<'Memo'>) {
  const t = useStrings(strings);
  const query = usePackQuery(['memo', id], (db) => getMemo(db, id));
  return (
    <Screen title={t.memo}>
      <Loaded query={query}>
        {(memo) =>
          memo ? (
            <Guide memo={memo} />
          ) : (
            <Empty icon="list-outline" title={t.missing} text={t.missingTip}>
              <Button label={t.all} onPress={() => replace('Memos')} />
            </Empty>
          )
        }
      </Loaded>
    </Screen>
  );
}
