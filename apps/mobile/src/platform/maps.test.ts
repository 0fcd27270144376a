import { Linking, Platform } from 'react-native';
import { openInMaps } from './maps';

test('opens the place in the phone’s maps, with its name kept as text', async () => {
  const opened = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openInMaps({ lat: 50.4, lon: 30.5 }, 'A&B (left)');
  expect(opened).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? 'https://maps.apple.com/?ll=50.4,30.5&q=A%26B%20left'
      : 'geo:50.4,30.5?q=50.4,30.5(A%26B%20left)',
  );
});
