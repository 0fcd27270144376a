export { metresBetween, type Position } from './distance.ts';
export { byDistance, byRoad, cameraFilter } from './order.ts';
export { tidyKm, tidyRoad } from './roads.ts';
