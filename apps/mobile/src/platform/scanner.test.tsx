import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { Scanner } from './scanner';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));

function mount(permission) {
  useCameraPermissions.mockReturnValue([permission]);
  const handlers = { onCode: jest.fn(), onFailure: jest.fn() };
  render(<Scanner {...handlers} />);
  return handlers;
}

test('asks for the camera, and shows nothing until there is an answer', () => {
  const { onFailure } = mount(null);
  expect(useCameraPermissions).toHaveBeenCalledWith(expect.objectContaining({ request: true }));
  expect(screen.toJSON()).toBeNull();
  expect(onFailure).not.toHaveBeenCalled();
});

test('reports a refusal', () => {
  expect(mount({ granted: false }).onFailure).toHaveBeenCalledTimes(1);
});

test('passes on what a label’s code holds', () => {
  const { onCode } = mount({ granted: true });
  const camera = screen.UNSAFE_getByType(CameraView);
  expect(camera.props.barcodeScannerSettings.barcodeTypes).toEqual(
    expect.arrayContaining(['code39', 'datamatrix']),
  );
  fireEvent(camera, 'barcodeScanned', { type: 'code39', data: 'I1M8GDM9AXKP042788' });
  expect(onCode).toHaveBeenCalledWith('I1M8GDM9AXKP042788');
});
