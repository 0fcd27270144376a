export { anchorSchema, createAnchor, locateAnchor, type Anchor, type Place } from './anchor.ts';
