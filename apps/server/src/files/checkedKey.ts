import { Refusal } from '../http/refusal.ts';

const NAME = /^\w[\w.-]{0,199}$/;

export function checkedKey(key: string): string {
  if (key.length <= 500 && key.split('/').every((name) => NAME.test(name))) return key;
  throw new Refusal(
    400,
    'bad-path',
    'A path holds only Latin letters, digits, dots and dashes, between slashes',
  );
}
