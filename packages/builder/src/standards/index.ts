import type { BuildStep } from '../context/index.ts';

export const standardsStep: BuildStep = () => undefined;
