import type { BuildStep } from '../context/index.ts';

export const searchStep: BuildStep = () => undefined;
