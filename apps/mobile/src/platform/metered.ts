import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';

/** Whether the user may be paying for each megabyte. */
export async function isMetered(): Promise<boolean> {
  const { type } = await getNetworkStateAsync();
  return type !== NetworkStateType.WIFI && type !== NetworkStateType.ETHERNET;
}

/** Returns the function that stops listening. */
export function onNetworkChange(listener: () => void): () => void {
  const subscription = addNetworkStateListener(listener);
  return () => subscription.remove();
}
