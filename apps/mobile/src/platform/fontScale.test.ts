import { act, renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useFontScale } from './fontScale';

const setScale = (fontScale) =>
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }));

test('follows the system’s text size while the app is open', () => {
  setScale(1);
  const { result } = renderHook(useFontScale);
  expect(result.current).toBe(1);
  setScale(3.1);
  expect(result.current).toBe(3.1);
});
