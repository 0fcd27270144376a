import { ACT_COLLECTIONS } from '@traffic-law/pack/law';
import { usePack } from '../../data/pack';
import { useStrings } from '../../i18n';
import { go } from '../../navigation/go';
import type { ScreenProps } from '../../navigation/routes';
import { Row, Screen } from '../../ui';
import { AdBanner } from '../premium';
import { ActRow } from './ActRow';
import { strings } from './strings';

export function CollectionScreen({ params }: ScreenProps<'Collection'>) {
  const t = useStrings(strings);
  const id = ACT_COLLECTIONS.find((each) => each === params.id) ?? 'codes';
  const acts = [...usePack().acts.values()].filter(({ collection }) => collection === id);
  return (
    <Screen title={t.collections[id]} footer={<AdBanner />}>
      {id === 'orders' && (
        <Row strong icon="list-outline" title={t.memos} subtitle={t.memosAbout} onPress={() => go('Memos')} />
      )}
      {acts.map((act) => (
        <ActRow key={act.id} act={act} />
      ))}
    </Screen>
  );
}
