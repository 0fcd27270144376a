import type { Cloud } from './cloud.types';

export const cloud: Cloud | null = null;
