export { signsStep } from './signsStep.ts';
