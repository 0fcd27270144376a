export { sanctionsStep } from './sanctionsStep.ts';
export { writeSanctions } from './writeSanctions.ts';
