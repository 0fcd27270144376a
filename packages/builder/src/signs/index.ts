import type { BuildStep } from '../context/index.ts';

export const signsStep: BuildStep = () => undefined;
