import type { Position } from '@traffic-law/core/cameras';
import { Linking, Platform } from 'react-native';

/** Shows a place in the phone's own maps, or in a browser's new tab. */
export function openInMaps({ lat, lon }: Position, label: string): Promise<unknown> {
  const point = `${lat},${lon}`;
  // Android reads the label up to the first closing bracket.
  const name = encodeURIComponent(label.replace(/[()]/g, ''));
  return Linking.openURL(
    Platform.select({
      ios: `https://maps.apple.com/?ll=${point}&q=${name}`,
      android: `geo:${point}?q=${point}(${name})`,
      default: `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(point)}`,
    }),
  );
}
