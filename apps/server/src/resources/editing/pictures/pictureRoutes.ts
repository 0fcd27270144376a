import {
  approvePicture,
  byPictureSchema,
  listPictures,
  MAX_PICTURE_BYTES,
  MAX_PICTURE_SIDE,
  PICTURE_PATH,
  removePicture,
  uploadPicture,
  type PictureRow,
} from '@traffic-law/api/editing';
import { validated } from '../../../http/input.ts';
import { notFound, Refusal } from '../../../http/refusal.ts';
import type { Services } from '../../../resource.ts';
import { pageOf } from '../pageOf.ts';
import { readPictured } from './pictured.ts';
import { pictureFormat } from './pictureFormat.ts';
import { pictureShelf } from './pictureShelf.ts';

function formatOf(bytes: Buffer) {
  const format = pictureFormat(bytes);
  if (format) return format;
  throw new Refusal(
    400,
    'bad-picture',
    `Send a whole PNG or JPEG, at most ${MAX_PICTURE_SIDE} pixels a side`,
  );
}

export function addPictureRoutes(services: Services): void {
  const { routes, files } = services;
  const shelf = pictureShelf(files);

  async function read(id: string) {
    const held = await shelf.find(id);
    const bytes = held && (await files.get(held.key));
    if (!held || !bytes) throw notFound('picture');
    return { ...held, bytes };
  }

  routes.staff(listPictures, async ({ state, ...paging }) => {
    const [heads, held] = await Promise.all([readPictured(services), shelf.all()]);
    const rows = heads.map(({ id, title, lead }): PictureRow => ({
      id,
      title: title || lead,
      state: held.get(id)?.place ?? 'missing',
    }));
    return pageOf(state ? rows.filter((row) => row.state === state) : rows, paging);
  });

  routes.staffDownload(PICTURE_PATH, async ({ ctx }) => {
    const { key, bytes } = await read(validated(byPictureSchema, ctx.params).id);
    ctx.type = key.endsWith('.png') ? 'image/png' : 'image/jpeg';
    ctx.body = bytes;
  });

  routes.upload(
    uploadPicture,
    async ({ id }, { bytes, audit }) => {
      if (!(await readPictured(services)).some((head) => head.id === id)) throw notFound('sign or marking');
      await shelf.put('uploaded', id, bytes, formatOf(bytes));
      await audit('picture.upload', id);
      return { id };
    },
    { maxBodyBytes: MAX_PICTURE_BYTES },
  );

  routes.staff(approvePicture, async ({ id }, { audit }) => {
    const { place, key, bytes } = await read(id);
    if (place !== 'proposed') throw notFound('proposed picture');
    await shelf.put('commons', id, bytes, formatOf(bytes));
    await files.delete(key);
    await audit('picture.approve', id);
    return { id };
  });

  routes.staff(removePicture, async ({ id }, { audit }) => {
    const { place, key } = await read(id);
    if (place === 'corpus')
      throw new Refusal(409, 'corpus-picture', 'Upload another picture to replace this one');
    if (place !== 'uploaded') await shelf.decline(id);
    await files.delete(key);
    await audit('picture.remove', id);
    return { id };
  });
}
