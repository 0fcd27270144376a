import { expect, openApp, openTab, press, screen, storeRecord, test } from './support/index.ts';

const note = { id: 'one', provisionId: null, text: 'Два свідки', createdAt: 1, updatedAt: 1 };

test('a crash in one screen leaves the others working, and the screen can be tried again', async ({
  page,
}) => {
  await openApp(page, '/profile');
  // No screen can draw a note whose text is not text.
  await storeRecord(page, 'notes', note.id, { ...note, text: { damaged: true } });
  await press(page, /Notes/);
  await expect(screen(page)).toContainText('This screen could not be shown');

  await openTab(page, 'Search');
  await screen(page).getByRole('searchbox').fill('ст 130 купап');
  await press(page, /130/);
  await expect(screen(page).getByTestId('sanction').first()).toBeVisible();

  await storeRecord(page, 'notes', note.id, note);
  await openTab(page, 'Profile');
  await expect(screen(page)).toContainText('This screen could not be shown');
  await press(page, 'Try again');
  await expect(screen(page).getByText(note.text)).toBeVisible();
  await press(page, 'Back');
  await expect(screen(page).getByRole('heading', { level: 1 })).toHaveText('Profile');
});
