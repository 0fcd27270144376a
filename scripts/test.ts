import { spawnSync } from 'node:child_process';
import { root, toolEnvironment } from './run.ts';

const STAGES = {
  lint: 'npm run -s lint',
  types: 'npm run -s types',
  jest: 'jest',
  'browser tests': 'playwright test',
};

const failed = Object.entries(STAGES).flatMap(([name, command]) => {
  console.log(`\n## ${name}`);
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
