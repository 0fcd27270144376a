import type { BuildStep } from '../context/index.ts';

export const sanctionsStep: BuildStep = () => undefined;
