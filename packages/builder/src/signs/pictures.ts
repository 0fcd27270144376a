import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, parse } from 'node:path';

const MEDIA_TYPES: Record<string, string> = {
  '.png': 'image/png',
  '.jpg': 'image/jpeg',
  '.jpeg': 'image/jpeg',
  '.webp': 'image/webp',
  '.svg': 'image/svg+xml',
};

/** Data URIs by id, from `pictures/signs/3.29.png` and the like. A later folder wins. */
export function readPictures(folders: readonly string[]): Map<string, string> {
  const pictures = new Map<string, string>();
  for (const kind of ['sign', 'marking']) {
    for (const folder of folders.map((each) => join(each, 'pictures', `${kind}s`)).filter(existsSync)) {
      for (const file of readdirSync(folder).sort()) {
        const { name, ext } = parse(file);
        const type = MEDIA_TYPES[ext.toLowerCase()];
        if (type)
          pictures.set(
            `${kind}:${name}`,
            `data:${type};base64,${readFileSync(join(folder, file), 'base64')}`,
          );
      }
    }
  }
  return pictures;
}
