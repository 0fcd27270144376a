import { spawnSync } from 'node:child_process';
import { need } from '../testing/needs.ts';
import { root, toolEnvironment } from './run.ts';

const STAGES = {
  lint: 'npm run -s lint',
  types: 'npm run -s types',
  jest: 'jest',
  'phone bundles': 'tsx scripts/phoneBundles.ts',
  // Their setup builds the pack, which with no corpus would mean reading the portal.
  'browser tests': [need('chromium'), need('corpus')].every(Boolean) ? 'playwright test' : null,
};

const failed = Object.entries(STAGES).flatMap(([name, command]) => {
  console.log(`\n## ${name}${command ? '' : ': skipped, since they need Chromium and the corpus'}`);
  if (!command) return [];
  const started = Date.now();
  const { status } = spawnSync(command, { cwd: root, shell: true, stdio: 'inherit', env: toolEnvironment });
  console.log(
    `## ${name}: ${status === 0 ? 'passed' : 'FAILED'} in ${Math.round((Date.now() - started) / 1000)} s`,
  );
  return status === 0 ? [] : [name];
});

if (failed.length > 0) {
  console.error(`\nFailed: ${failed.join(', ')}`);
  process.exit(1);
}
