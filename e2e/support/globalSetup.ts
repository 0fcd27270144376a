import { run } from '../../scripts/run.ts';
import { need } from '../../testing/needs.ts';

export default function globalSetup(): void {
  // With no corpus the tests are skipped, and a build would read the portal for nothing.
  if (need('corpus')) run('tsx scripts/build.ts');
}
