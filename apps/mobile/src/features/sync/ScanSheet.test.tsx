import { fireEvent, render, screen } from '@testing-library/react-native';
import { newCode } from '@traffic-law/core/sync';
import { useCameraPermissions } from 'expo-camera';
import { ScanSheet } from './ScanSheet';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));
jest.mock('../../ui/Icon', () => ({ Icon: 'Icon' }));

function open(granted) {
  const onCode = jest.fn();
  useCameraPermissions.mockReturnValue([{ granted }]);
  render(<ScanSheet onCode={onCode} onClose={jest.fn()} />);
  return onCode;
}

test('passes over other QR codes, and takes a sync code once however often it is seen', () => {
  const [code, onCode] = [newCode((length) => new Uint8Array(length).fill(7)), open(true)];
  const show = (data) => fireEvent(screen.UNSAFE_getByType('CameraView'), 'barcodeScanned', { data });
  show('https://example.org/menu');
  expect(screen.getByText('This is not a sync code.')).toBeTruthy();
  show(code);
  show(code);
  expect(onCode.mock.calls).toEqual([[code]]);
});

test('says to type the code when the camera is refused', () => {
  open(false);
  expect(screen.getByText(/Type the code instead/)).toBeTruthy();
});
