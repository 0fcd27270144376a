import type { PictureRow } from '@traffic-law/api/editing';
import type { FileStore } from '../../../files/index.ts';
import { PROPOSALS, SOURCES } from '../../packs/sources/index.ts';
import type { PictureFormat } from './pictureFormat.ts';

type Place = Exclude<PictureRow['state'], 'missing'>;

/** Where a sign has several pictures, the last of these wins. */
const FOLDERS: Record<Place, string> = {
  proposed: PROPOSALS,
  commons: SOURCES.commons,
  corpus: SOURCES.corpus,
  uploaded: SOURCES.uploads,
};
const DECLINED = 'sources/declined';

/** `sign:3.29` is kept as `pictures/signs/3.29.png`. */
const keyOf = (folder: string, id: string, ending: string) =>
  `${folder}/pictures/${id.replace(':', 's/')}.${ending}`;
const idOf = (key: string) => key.replace(/^.*\/(\w+)s\/(.+)\.\w+$/, '$1:$2');

export interface Held {
  place: Place;
  key: string;
}

/** The pictures in the file store, by the id of their sign or marking. */
export function pictureShelf(files: FileStore) {
  const places = Object.keys(FOLDERS) as Place[];
  const keysOf = (place: Place, id: string) =>
    ['png', 'jpg'].map((format) => keyOf(FOLDERS[place], id, format));

  return {
    async all(): Promise<Map<string, Held>> {
      const held = new Map<string, Held>();
      for (const place of places) {
        for (const key of await files.list(`${FOLDERS[place]}/pictures`)) held.set(idOf(key), { place, key });
      }
      return held;
    },

    async find(id: string): Promise<Held | null> {
      for (const place of [...places].reverse()) {
        for (const key of keysOf(place, id)) if (await files.has(key)) return { place, key };
      }
      return null;
    },

    async put(place: Place, id: string, bytes: Buffer, format: PictureFormat): Promise<void> {
      const key = keyOf(FOLDERS[place], id, format);
      await files.put(key, bytes);
      for (const other of keysOf(place, id)) if (other !== key) await files.delete(other);
    },

    /** Signs whose picture on Commons staff turned down, so that it is not fetched again. */
    declined: async (): Promise<Set<string>> => new Set((await files.list(DECLINED)).map(idOf)),
    decline: (id: string): Promise<void> => files.put(keyOf(DECLINED, id, 'none'), new Uint8Array()),
  };
}
