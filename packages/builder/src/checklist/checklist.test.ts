import { join } from 'node:path';
import { stepsFor } from '@traffic-law/core/checklist';
import { readChecklist } from '@traffic-law/pack/checklist';
import { buildPack } from '../build/index.ts';
import { openPack } from '../sqlite/index.ts';
import { folderOf } from '../testing/index.ts';
import { checklistStep } from './index.ts';

const folder = folderOf({});

async function build({ step = checklistStep, overrides = {} } = {}) {
  const options = { corpusDir: null, contentDir: 'content', outFile: join(folder, 'pack.db'), overrides };
  const pack = openPack((await buildPack({ ...options, steps: { step } })).file);
  return readChecklist(pack).finally(pack.close);
}

test.each(['report', 'police'])(
  'the %s route starts with stopping and ends with the insurer’s deadline',
  async (route) => {
    const steps = stepsFor((await build()).steps, route, {});
    expect(steps[0].refs).toEqual(['pdr:2.10']);
    expect(steps.at(-1)).toMatchObject({ workingDays: 3, refs: ['3720-20:31#1', '3720-20:43#1'] });
    expect(steps.some(({ id }) => id === 'leave')).toBe(route === 'report');
  },
);

test('an entry whose provision has changed is marked', async () => {
  const cite = (ref) => ({ provision: null, inForce: true, changed: ref === 'pdr:9.10' });
  const { steps } = await build({ step: (context) => checklistStep({ ...context, cite }) });
  expect(steps.filter(({ outdated }) => outdated).map(({ id }) => id)).toEqual(['warn']);
});

test('a step that depends on no known condition fails the build', async () => {
  const [{ outdated, ...step }] = (await build()).steps;
  const overrides = { checklist: { [step.id]: { ...step, unless: 'raining' } } };
  await expect(build({ overrides })).rejects.toThrow('depends on raining');
});
