import type { Logger } from 'pino';

/** Keeps track of the work that runs outside any request, so that a shutdown can stop it and wait. */
export function createBackground(log: Logger) {
  const stopping = new AbortController();
  const running = new Set<Promise<unknown>>();

  return {
    /** False once a shutdown has begun. */
    run(work: (stopping: AbortSignal) => Promise<unknown>): boolean {
      if (stopping.signal.aborted) return false;
      const task = work(stopping.signal)
        .catch(
          (error: unknown) => stopping.signal.aborted || log.error({ err: error }, 'background work failed'),
        )
        .finally(() => running.delete(task));
      running.add(task);
      return true;
    },
    async stop(): Promise<void> {
      stopping.abort(new Error('The server is stopping'));
      await Promise.all(running);
    },
  };
}

export type Background = ReturnType<typeof createBackground>;
