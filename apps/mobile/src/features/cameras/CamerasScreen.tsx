import { getCameras } from '@traffic-law/api/feeds';
import { api } from '../../data/api';
import { FeedScreen, useFeed } from '../../feeds';
import { useStrings } from '../../i18n';
import { CameraList } from './CameraList';
import { strings } from './strings';
import { useWhereabouts } from './useWhereabouts';

export function CamerasScreen() {
  const t = useStrings(strings);
  const whereabouts = useWhereabouts();
  const served = useFeed('cameras', () => api.call(getCameras, {}));
  const feed = {
    ...served,
    refresh() {
      served.refresh();
      if (whereabouts.position) whereabouts.find();
    },
  };
  return (
    <FeedScreen title={t.title} feed={feed}>
      {(cameras) => <CameraList cameras={cameras} feed={feed} whereabouts={whereabouts} />}
    </FeedScreen>
  );
}
