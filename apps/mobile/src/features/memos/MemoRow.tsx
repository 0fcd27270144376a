import { listMemoHeads, type MemoHead } from '@traffic-law/pack/memos';
import { usePackQuery } from '../../data/pack';
import { go } from '../../navigation/go';
import { Row } from '../../ui';

export const useMemoHeads = () => usePackQuery(['memoHeads'], listMemoHeads);

export function MemoRow({ memo: { id, title, summary } }: { memo: MemoHead }) {
  return <Row strong testID="memo" title={title} subtitle={summary} onPress={() => go('Memo', { id })} />;
}
