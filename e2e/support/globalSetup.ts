import { run } from '../../scripts/run.ts';
import { need } from '../../testing/needs.ts';

export default function globalSetup(): void {
  // `npm test` skips this stage instead. With no corpus, a build would read the portal for nothing.
  if (!need('chromium') || !need('corpus')) throw new Error('Browser tests need Chromium and the corpus');
  run('tsx scripts/build.ts');
}
