import { LOCATION_TIMEOUT_MS, type Located } from './location.types';

/** expo-location's web side accepts a position of any age, which is wrong for someone on the move. */
export const locate = (): Promise<Located> =>
  new Promise<Located>((resolve) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
      { enableHighAccuracy: true, timeout: LOCATION_TIMEOUT_MS },
    ),
  ).catch(() => 'unavailable');
