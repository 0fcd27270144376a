import { z } from 'zod';
import type { PoliteClient } from '../politeClient.ts';
import type { CommonsSettings } from '../settings.ts';

/** The API describes this many files in a request. */
export const FILES_AT_ONCE = 50;
/** Commons renders thumbnails only at certain widths. */
const WIDTH = 250;

const fileSchema = z.object({
  sha1: z.string(),
  thumburl: z.url(),
  extmetadata: z
    .object({ LicenseShortName: z.object({ value: z.string() }) })
    .nullable()
    .catch(null),
});

const replySchema = z.object({
  query: z.object({
    pages: z.array(z.object({ title: z.string(), imageinfo: z.array(fileSchema).catch([]) })),
  }),
});

export interface CommonsFile {
  sha1: string;
  licence: string;
  /** Of a PNG rendering: an SVG can carry scripts. */
  url: string;
}

export function commonsApi(client: PoliteClient, { url: base, contact }: CommonsSettings) {
  async function get(url: string): Promise<Buffer> {
    const { status, body } = await client.get(url, `traffic-law/1.0 (${contact}) undici/7`);
    if (status !== 200) throw new Error(`Commons answers ${status}`);
    return body;
  }

  return {
    /** By name; a file that does not exist is left out. */
    async describe(names: string[]): Promise<Map<string, CommonsFile>> {
      const query = new URLSearchParams({
        action: 'query',
        format: 'json',
        formatversion: '2',
        prop: 'imageinfo',
        iiprop: 'url|sha1|extmetadata',
        iiextmetadatafilter: 'LicenseShortName',
        iiurlwidth: String(WIDTH),
        titles: names.map((name) => `File:${name}`).join('|'),
      });
      const reply = replySchema.safeParse(JSON.parse((await get(`${base}/w/api.php?${query}`)).toString()));
      if (!reply.success) throw new Error('The reply of Commons is not understood');
      const found = new Map<string, CommonsFile>();
      for (const { title, imageinfo } of reply.data.query.pages) {
        for (const { sha1, thumburl, extmetadata } of imageinfo) {
          const licence = extmetadata?.LicenseShortName.value ?? 'unknown';
          found.set(title.replace(/^File:/, ''), { sha1, licence, url: thumburl });
        }
      }
      return found;
    },

    download({ url }: CommonsFile): Promise<Buffer> {
      const { origin } = new URL(url);
      const isCommons = origin === new URL(base).origin || /^https:\/\/\w+\.wikimedia\.org$/.test(origin);
      return isCommons ? get(url) : Promise.reject(new Error(`Commons pointed to another host, ${origin}`));
    },
  };
}
