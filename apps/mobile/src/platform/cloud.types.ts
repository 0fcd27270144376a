import type { CloudFiles } from '@traffic-law/core/sync';

/** The user's own cloud account, where the platform has one that the app can use. */
export interface Cloud {
  files: CloudFiles;
  /** False when signed out, and sometimes just after launch. */
  isAvailable(): Promise<boolean>;
  /** Tells the user's other devices that this one has written its file. */
  announce(): void;
  /** Calls back when another device announces, or the account comes or goes. Returns the way to stop. */
  watch(listener: () => void): () => void;
}
