import './testing/wholePhone.cjs';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter, Linking, Platform } from 'react-native';
import { cachedEntitlement } from '../data/premium';
import { queryClient } from '../data/queryClient';
import { navigationRef } from '../navigation/go';
import { App } from './App';
import { screens } from './features';

const SLOW = { timeout: 60_000 };

/** For the screens whose address names something. Those not listed get an id that names nothing. */
const LINKS = {
  Collection: 'library/codes',
  Act: 'act/kupap',
  Reader: 'law/kupap:122',
  Search: 'search?q=парасоля',
  Fine: 'fines/offence?offenceId=speeding-over-20',
  Sign: 'signs/sign:1.1',
  Fabula: 'fabulas/speeding-over-20',
  Memo: 'memos/stopped',
  Bank: 'tests/banks/law-practice',
  Practice: 'tests/banks/law-practice/practice?topic=1',
};

const currentScreen = () => navigationRef.getCurrentRoute().name;

async function follow(path) {
  const [, open] = Linking.addEventListener.mock.calls.findLast(([event]) => event === 'url');
  await act(async () => open({ url: `trafficlaw://${path}` }));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0), SLOW);
}

let errors, backHandlers;

beforeEach(() => {
  [errors, backHandlers] = [[], []];
  queryClient.setDefaultOptions({
    queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
  });
  // React reports here whatever a crash boundary catches.
  jest
    .spyOn(console, 'error')
    .mockImplementation((...said) => /act\(/.test(said[0]) || errors.push(said.join(' ')));
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    backHandlers.unshift(handler);
    return { remove: () => backHandlers.splice(backHandlers.indexOf(handler), 1) };
  });
  Linking.getInitialURL.mockResolvedValue('trafficlaw://law/kupap:122');
  render(<App />);
});

afterEach(() => expect(errors).toEqual([]));
afterAll(() => queryClient.clear());

const seesTheArticle = () => screen.findByText(/без парасолі/, {}, SLOW);

test('a link launches the app on its article, after the notice, and back leads to the Library', async () => {
  fireEvent.press(await screen.findByRole('button', { name: 'I understand' }, SLOW));
  await seesTheArticle();
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  else act(() => void backHandlers.some((handler) => handler()));
  expect(currentScreen()).toBe('Library');
  expect(backHandlers.some((handler) => handler())).toBe(false);
});

test('search finds the article by another form of its word, and the tabs make way for the keyboard', async () => {
  await seesTheArticle();
  await follow(LINKS.Search);
  await screen.findAllByText(/Катання на хмарі/, {}, SLOW);

  const when = Platform.OS === 'ios' ? 'Will' : 'Did';
  const keyboard = (event, height) =>
    act(async () =>
      DeviceEventEmitter.emit(`keyboard${when}${event}`, {
        endCoordinates: { height, screenY: 800 - height },
      }),
    );
  await keyboard('Show', 300);
  expect(screen.queryAllByRole('tab')).toHaveLength(0);
  await keyboard('Hide', 0);
  expect(screen.queryAllByRole('tab')).toHaveLength(5);
});

test('every screen opens from its link, with premium and no network', async () => {
  await seesTheArticle();
  const [checkedAt, expiresAt] = [Date.now(), Date.now() + 86_400_000].map((time) =>
    new Date(time).toISOString(),
  );
  await act(() =>
    cachedEntitlement.set({
      active: true,
      plan: 'yearly',
      state: 'active',
      renews: true,
      checkedAt,
      expiresAt,
    }),
  );

  for (const [name, { path }] of Object.entries(screens)) {
    await follow(LINKS[name] ?? path.replace(/:\w+/, 'nothing'));
    expect([name, currentScreen(), errors]).toEqual([name, name, []]);
    expect(screen.getAllByTestId('screen')).toHaveLength(1);
  }
  const failedReads = queryClient.getQueryCache().findAll({
    predicate: ({ queryKey, state }) => ['pack', 'personal'].includes(queryKey[0]) && state.error !== null,
  });
  expect(failedReads.map(({ queryKey, state }) => [queryKey, state.error])).toEqual([]);
});
