// npm runs "prepare" after an install in the checkout, and before it packs one: for `npm pack` or an install
// from git, where no other script runs. Only when it packs does it say what the package was resolved from.
import { ensureInstalled, markInstalled, runOrExit } from './installed.mjs';

if (process.env.npm_package_resolved) {
  ensureInstalled();
  runOrExit('node --import tsx scripts/package.ts');
} else {
  markInstalled();
}
