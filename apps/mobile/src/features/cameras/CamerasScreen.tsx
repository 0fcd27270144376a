import { getCameras } from '@traffic-law/api/feeds';
import { api } from '../../data/api';
import { FeedScreen, useFeed } from '../../feeds';
import { useStrings } from '../../i18n';
import { CameraList } from './CameraList';
import { strings } from './strings';

export function CamerasScreen() {
  const t = useStrings(strings);
  const feed = useFeed('cameras', () => api.call(getCameras, {}));
  return (
    <FeedScreen title={t.title} feed={feed}>
      {(cameras) => <CameraList cameras={cameras} feed={feed} />}
    </FeedScreen>
  );
}
