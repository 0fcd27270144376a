export { questionsStep } from './step.ts';
