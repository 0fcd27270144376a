import type { BuildStep } from '../context/index.ts';

export const questionsStep: BuildStep = () => undefined;
