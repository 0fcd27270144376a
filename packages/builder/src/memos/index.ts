import type { BuildStep } from '../context/index.ts';

export const memosStep: BuildStep = () => undefined;
