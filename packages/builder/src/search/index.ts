export { searchStep } from './searchStep.ts';
