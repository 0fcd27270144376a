export { usePack, usePackQuery } from './hooks';
export { startPack, usePackState, type Pack } from './state';
