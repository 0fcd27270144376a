import type { BuildStep } from '../context/index.ts';

export const fabulasStep: BuildStep = () => undefined;
