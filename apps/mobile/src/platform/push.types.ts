export type PushPermission = 'granted' | 'denied' | 'unasked';

export interface Announcement {
  title: string;
  body: string;
  /** What the notification is about, given back when it is tapped. */
  subject: string;
}

export interface Push {
  permission(): Promise<PushPermission>;
  /** Shows the system's question. `channelName` is how Android's settings list these notifications. */
  ask(channelName: string): Promise<PushPermission>;
  /** The address for the server's pushes; null where there are none, and the app shows its own. */
  token(channelName: string): Promise<string | null>;
  /** Does nothing without permission. */
  show(announcement: Announcement): Promise<void>;
  /** Gives the function that stops listening. */
  listen(listener: { onArrive(): void; onOpen(subject: string): void }): () => void;
}
