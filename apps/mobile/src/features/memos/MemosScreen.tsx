import { MEMO_AUDIENCES } from '@traffic-law/pack/memos';
import { useStrings } from '../../i18n';
import { Loaded, Screen, Section } from '../../ui';
import { AdBanner } from '../premium';
import { MemoRow, useMemoHeads } from './MemoRow';
import { Origin } from './Origin';
import { strings } from './strings';

export function MemosScreen() {
  const t = useStrings(strings);
  return (
    <Screen title={t.memos} footer={<AdBanner />}>
      <Loaded query={useMemoHeads()}>
        {(memos) =>
          MEMO_AUDIENCES.map((audience) => {
            const own = memos.filter((memo) => memo.audience === audience);
            return own.length ? (
              <Section key={audience} title={t.audiences[audience]}>
                {own.map((memo) => (
                  <MemoRow key={memo.id} memo={memo} />
                ))}
              </Section>
            ) : null;
          })
        }
      </Loaded>
      <Origin />
    </Screen>
  );
}
