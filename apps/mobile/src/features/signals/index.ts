export { useUnreadSignals } from './news';
export { SignalsRow } from './SignalsRow';
