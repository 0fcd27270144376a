export { addLinks } from './addLinks.ts';
export { signMentions } from './signLinks.ts';
