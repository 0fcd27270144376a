export { ActContents } from './ActContents';
export { rememberRead } from './history';
export { MissingText } from './MissingText';
