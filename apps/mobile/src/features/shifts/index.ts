export { ShiftOutlook } from './ShiftOutlook';
