import type { BuildStep } from '../context/index.ts';

export const checklistStep: BuildStep = () => undefined;
