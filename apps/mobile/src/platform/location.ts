import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { LOCATION_TIMEOUT_MS, type Located } from './location.types';

/** Asks for permission if need be, and takes one fix. The position is neither stored nor sent. */
export async function locate(): Promise<Located> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
    // Indoors a fix may never come, and the call has no time limit of its own.
    const late = new Promise<null>(
      (resolve) => (timer = setTimeout(() => resolve(null), LOCATION_TIMEOUT_MS)),
    );
    const fix = await Promise.race([getCurrentPositionAsync({ accuracy: Accuracy.High }), late]);
    return fix ? { lat: fix.coords.latitude, lon: fix.coords.longitude } : 'unavailable';
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
}
