import { bookmarkTrial } from '../../../../testing/bookmarkTrial.ts';
import { describeWith } from '../../../../testing/describeWith.ts';

describeWith(['corpus'], 'bookmarks from the 2022 editions to the current ones', ({ corpus }) => {
  test('99% of those whose paragraph stayed are found, and none marks other words', async () => {
    const { kept, found, wrong } = await bookmarkTrial(corpus, 1000, 1);
    expect(wrong).toEqual([]);
    expect(kept).toBeGreaterThan(700);
    expect(found / kept).toBeGreaterThanOrEqual(0.99);
  });
});
