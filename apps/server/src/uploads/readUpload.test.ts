import { readUpload } from './readUpload.ts';

const bank = (rows: string) => Buffer.from(`question,correct,option 1,option 2\n${rows}`);
const GOOD = bank('Скільки весел?,2,Одне,Два\n');

test('a reading past its limit is stopped and refused, and the file behind it is still read', async () => {
  const [heavy, next] = await Promise.allSettled([
    readUpload('bank', bank(','.repeat(4_000_000)), 1),
    readUpload('bank', GOOD),
  ]);
  expect(heavy).toMatchObject({ reason: { status: 422, code: 'file-too-heavy' } });
  expect(next).toMatchObject({ value: { questions: [{ text: 'Скільки весел?', correctIndex: 1 }] } });
});

test('files sent at once each get their own answer', async () => {
  expect(await Promise.allSettled([readUpload('border', GOOD), readUpload('bank', GOOD)])).toMatchObject([
    { reason: { status: 422, code: 'bad-rows' } },
    { value: { faults: [] } },
  ]);
});
