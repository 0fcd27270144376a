export { SyncRows } from './SyncRows';
