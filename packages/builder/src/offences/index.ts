import type { BuildStep } from '../context/index.ts';

export const offencesStep: BuildStep = () => undefined;
