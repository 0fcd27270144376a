import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { root } from './run.ts';

const NOT_AN_INPUT = /\.test\.tsx?$/;

function filesUnder(path: string): string[] {
  if (!existsSync(path) || NOT_AN_INPUT.test(path)) return [];
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

interface Step {
  name: string;
  inputs: string[];
  /** Values that are built into the output. */
  settings?: unknown[];
  output: string;
  make: () => void | Promise<void>;
}

/** Makes an output unless it was already made from these very inputs. */
export async function whenChanged({ name, inputs, settings = [], output, make }: Step): Promise<void> {
  const hash = createHash('sha1').update(output).update(settings.join());
  for (const file of ['package-lock.json', ...inputs].flatMap((input) => filesUnder(resolve(root, input)))) {
    hash.update(file).update(readFileSync(file));
  }
  const wanted = hash.digest('hex');
  const stamp = join(root, '.cache/built', name);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;

  console.error(`Building the ${name}…`);
  rmSync(stamp, { force: true });
  await make();
  mkdirSync(join(stamp, '..'), { recursive: true });
  writeFileSync(stamp, wanted);
}
