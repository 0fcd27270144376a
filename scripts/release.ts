// Prepares a phone build. With --preview it accepts test ids and a pack without texts.
import { parseArgs } from 'node:util';
import { refuseIfAny, settingFaults } from '../apps/mobile/config/storeFaults.ts';
import { paths } from '../apps/server/src/paths.ts';
import { buildPack } from './builds.ts';
import { bundlePack } from './bundlePack.ts';
import { orExit } from './run.ts';

await orExit(async () => {
  const { values } = parseArgs({ options: { preview: { type: 'boolean' }, pack: { type: 'string' } } });
  if (!values.preview) refuseIfAny(settingFaults(process.env));
  if (!values.pack) await buildPack();
  const pack = await bundlePack(values.pack ?? paths.lastBuiltPack, { forStore: !values.preview });
  console.log(
    `Bundled pack ${pack.version}: ${pack.actsWithText} acts, ${(pack.sizeBytes / 1e6).toFixed(1)} MB.`,
  );
  console.log(
    `Next, in apps/mobile: eas build --platform all --profile ${values.preview ? 'preview' : 'production'}`,
  );
});
