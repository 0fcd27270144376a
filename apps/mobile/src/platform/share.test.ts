import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { openShareSheet, shareFile } from './share';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test.each(['sharedAction', 'dismissedAction'])(
  'a text goes to the share sheet, and %s is no failure',
  async (action) => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action });
    expect(await openShareSheet('Стаття 1')).toBe(true);
    expect(share).toHaveBeenCalledWith({ message: 'Стаття 1' });
  },
);

test('a share sheet that does not open lets the caller copy the text', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('Failed to open share dialog'));
  expect(await openShareSheet('Стаття 1')).toBe(false);
});

test('a file is shared from the cache, where it replaces an earlier one of its name', async () => {
  await shareFile('shifts.ics', 'text/calendar', 'довший попередній текст');
  await shareFile('shifts.ics', 'text/calendar', 'новий');
  const [uri, options] = shareAsync.mock.lastCall;
  expect([uri, options]).toEqual(['file:///mock/cache/shifts.ics', { mimeType: 'text/calendar' }]);
  expect(await new File(uri).text()).toBe('новий');
});

test('a refusal to share a file reaches the caller', async () => {
  shareAsync.mockRejectedValue(new Error('Another share request is being processed now.'));
  await expect(shareFile('a.json', 'application/json', '{}')).rejects.toThrow('Another share');
});
