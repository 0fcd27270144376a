export interface Autosave<T> {
  /** Writes at once or, while a write is under way, right after it; values that a newer one replaces are skipped. */
  save(value: T): void;
  /** Resolves when nothing is left to write. */
  settled(): Promise<void>;
}

/** Saving with no delay in which typed text could be lost, and no queue that grows with each key. */
export function createAutosave<T>(write: (value: T) => Promise<void>): Autosave<T> {
  let waiting: T[] = [];
  let writing: Promise<void> | null = null;

  async function drain() {
    try {
      for (let value = waiting.pop(); value !== undefined; value = waiting.pop()) await write(value);
    } finally {
      writing = null;
    }
  }

  return {
    save(value) {
      waiting = [value];
      writing ??= drain();
    },
    settled: () => writing ?? Promise.resolve(),
  };
}
