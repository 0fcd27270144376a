export { shiftOverrides, shiftPatterns } from './records';
export { ShiftOutlook } from './ShiftOutlook';
