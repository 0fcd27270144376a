export { fabulaInputs, fabulaProblems, isCommonField, type FabulaInput } from './inputs.ts';
export { fillFabula, joinSegments, sampleText, type Segment } from './fill.ts';
export { COMMON_FIELDS, type CommonField, type Filling, type Sex, type Template } from './template.ts';
