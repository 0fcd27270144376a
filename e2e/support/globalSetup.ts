import { run } from '../../scripts/run.ts';

export default function globalSetup(): void {
  run('tsx scripts/build.ts');
}
