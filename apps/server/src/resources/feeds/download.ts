const TIMEOUT_MS = 60_000;
const MAX_BYTES = 10 * 1024 * 1024;

/** The errors are for the console, and name neither address nor headers, which may be secret. */
export async function download(
  url: string,
  stop: AbortSignal,
  secretHeaders?: Record<string, string>,
): Promise<string> {
  const { Agent, fetch } = await import('undici');
  const dispatcher = new Agent({ maxResponseSize: MAX_BYTES });
  let status: number;
  try {
    const response = await fetch(url, {
      dispatcher,
      headers: { 'User-Agent': 'traffic-law', 'Accept-Language': 'uk', ...secretHeaders },
      redirect: secretHeaders ? 'manual' : 'follow',
      signal: AbortSignal.any([stop, AbortSignal.timeout(TIMEOUT_MS)]),
    });
    if (response.ok) return await response.text();
    status = response.status;
  } catch (error) {
    const { name, cause } = error as Error & { cause?: NodeJS.ErrnoException };
    throw new Error(`Не вдалося отримати відповідь джерела (${cause?.code ?? name})`, { cause: error });
  } finally {
    await dispatcher.destroy();
  }
  throw new Error(`Джерело відповіло кодом ${status}`);
}
