import { SIGN_GROUPS, SIGNS_SCHEMA } from '@traffic-law/pack/signs';
import { z } from 'zod';
import type { BuildContext, BuildStep } from '../context/index.ts';
import { readPictures } from './pictures.ts';

const FOLDER = 'signs';
const PICTURES_BUDGET_KB = 3000;

const nameSchema = z.strictObject({ name: z.string().min(1), ids: z.array(z.string()).min(1) });

/** Our own short names, for as long as the words that they sum up are unchanged. */
function readOwnNames(context: BuildContext): Map<string, string> {
  return new Map(
    context
      .readContent(FOLDER, nameSchema)
      .flatMap(({ name, ids }) => ids.map((id) => [id, name] as const))
      .filter(([id]) => !context.cite(id, { folder: FOLDER, entry: id }).changed),
  );
}

export const signsStep: BuildStep = (context) => {
  const { db, report, corpusDir, extraDirs } = context;
  const ownNames = readOwnNames(context);
  const pictures = readPictures([...(corpusDir ? [corpusDir] : []), ...extraDirs]);
  db.exec(SIGNS_SCHEMA);
  const insertSign = db.prepare('INSERT INTO signs VALUES (NULL, ?, ?, ?, ?, ?)');
  const insertPicture = db.prepare('INSERT INTO pictures VALUES (?, ?)');

  let count = 0;
  let pictureBytes = 0;
  for (const { id, kind, number, title, lead, inForce } of context.acts.get('pdr')?.provisions ?? []) {
    if (kind !== 'sign' && kind !== 'marking') continue;
    const group = SIGN_GROUPS[kind][parseInt(number) - 1];
    if (!group) throw new Error(`${id} belongs to no known group of signs`);
    insertSign.run(id, number, group, title || ownNames.get(id) || lead, Number(inForce));
    count++;

    const picture = pictures.get(id);
    if (picture) insertPicture.run(id, picture);
    else
      report.add({
        step: FOLDER,
        kind: 'picture-missing',
        level: 'info',
        message: `${id} has no picture`,
        ref: id,
      });
    pictureBytes += picture?.length ?? 0;
  }

  const kilobytes = Math.round(pictureBytes / 1000);
  report.count('signs and markings', count);
  report.count('KB of pictures', kilobytes);
  if (kilobytes > PICTURES_BUDGET_KB) {
    const message = `The pictures take ${kilobytes} KB, over the ${PICTURES_BUDGET_KB} KB that keeps the download small`;
    report.add({ step: FOLDER, kind: 'pictures-too-large', level: 'warning', message });
  }
};
