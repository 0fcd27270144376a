import { MAX_PICTURE_BYTES, MAX_PICTURE_SIDE } from '@traffic-law/api/editing';
import { imageSize } from 'image-size';

export type PictureFormat = 'png' | 'jpg';

/** What a whole file of each format has after its pixels. */
const ENDS = { png: Buffer.from('IEND'), jpg: Buffer.from([0xff, 0xd9]) };

/** Null for anything but a whole PNG or JPEG of a size that a phone draws quickly. */
export function pictureFormat(bytes: Buffer): PictureFormat | null {
  try {
    const { type, width, height } = imageSize(bytes);
    if (type !== 'png' && type !== 'jpg') return null;
    const fits = bytes.length <= MAX_PICTURE_BYTES && Math.max(width, height) <= MAX_PICTURE_SIDE;
    return fits && bytes.subarray(bytes.length / 2).includes(ENDS[type]) ? type : null;
  } catch {
    return null;
  }
}
