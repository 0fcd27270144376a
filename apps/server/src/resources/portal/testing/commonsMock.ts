import { listen } from '../../../testing/loopback.ts';
import { PNG } from '../../packs/testing/invented.ts';

export interface MockFile {
  sha1?: string;
  licence?: string;
  body?: Buffer;
}

/** MediaWiki's `prop=imageinfo` with `formatversion=2`, and the thumbnails that it points to. */
export async function startCommonsMock(files: Record<string, MockFile>) {
  const requests: { path: string; userAgent?: string }[] = [];
  const server = await listen((request, response) => {
    const { pathname: path, searchParams } = new URL(request.url ?? '', server.url);
    requests.push({ path, userAgent: request.headers['user-agent'] });
    if (path !== '/w/api.php')
      return void response.end(files[decodeURIComponent(path.slice(1))]?.body ?? PNG);

    const titles = searchParams.get('titles')?.split('|') ?? [];
    const pages = titles.map((title) => {
      const name = title.replace('File:', '');
      const file = files[name];
      if (!file) return { ns: 6, title, missing: true, imagerepository: '' };
      const extmetadata = { LicenseShortName: { value: file.licence ?? 'Public domain' } };
      const thumburl = `${server.url}/${encodeURIComponent(name)}`;
      return { ns: 6, title, imageinfo: [{ sha1: file.sha1 ?? '0'.repeat(40), thumburl, extmetadata }] };
    });
    response.end(
      JSON.stringify(titles.length > 50 ? { error: { code: 'toomanyvalues' } } : { query: { pages } }),
    );
  });
  return { ...server, requests };
}
