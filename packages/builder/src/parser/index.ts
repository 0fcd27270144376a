export { parseAct, type ActForm, type ParsedAct, type ParsedProvision } from './parseAct.ts';
