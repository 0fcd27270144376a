export { identifyCrossing, NEIGHBOUR_NAMES, NEIGHBOURS, type Crossing, type Neighbour } from './crossings.ts';
export { groupCrossings, type CrossingGroup } from './groups.ts';
export { carsWaitMinutes, vehiclesWaiting, type Queue } from './queue.ts';
