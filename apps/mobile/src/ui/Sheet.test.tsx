import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { confirm, ConfirmHost } from './confirm';
import { Sheet } from './Sheet';

const ios = Platform.OS === 'ios';

/** Android's back, or VoiceOver's escape, on the topmost sheet. */
const goBack = () =>
  ios
    ? fireEvent(screen.getAllByRole('heading').at(-1), 'accessibilityEscape')
    : fireEvent(screen.UNSAFE_getAllByType(Modal).at(-1), 'requestClose');

test('a question opens over a sheet, and going back answers it and leaves the sheet', async () => {
  const onClose = jest.fn();
  render(
    <>
      <Sheet title="День" onClose={onClose} children={null} />
      <ConfirmHost />
    </>,
  );
  let answer;
  act(() => void (answer = confirm({ title: 'Скинути?', action: 'Скинути' })));
  expect(screen.UNSAFE_getAllByType(ios ? FullWindowOverlay : Modal)).toHaveLength(2);

  goBack();
  expect(await answer).toBe(false);
  expect(onClose).not.toHaveBeenCalled();
  goBack();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a sheet puts away the keyboard of the screen beneath', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  render(<Sheet title="День" onClose={jest.fn()} children={null} />);
  expect(dismiss).toHaveBeenCalled();
});
