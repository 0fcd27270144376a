export { sanctionsStep } from './sanctionsStep.ts';
export { writeSanctions } from './writeSanctions.ts';
export { sanctionTexts } from './sanctionTexts.ts';
