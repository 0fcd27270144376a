import type { Context } from 'koa';
import type { FileHeaders, FileStore } from './types.ts';

/** Answers with the file or a redirect to it. False, with the reply untouched, if there is no such file. */
export async function sendFile(
  ctx: Context,
  files: FileStore,
  key: string,
  headers: FileHeaders,
): Promise<boolean> {
  const download = await files.download(key, headers);
  if (!download) return false;
  if ('url' in download) {
    ctx.redirect(download.url);
    return true;
  }
  ctx.body = download.stream;
  ctx.length = download.sizeBytes;
  ctx.type = headers.contentType;
  if (headers.contentEncoding) ctx.set('Content-Encoding', headers.contentEncoding);
  return true;
}
