export { readChanges, type ChangesNote } from './changes';
export { usePack, usePackQuery } from './hooks';
export { onInstalledElsewhere } from './installed';
export { startPack } from './start';
export { usePackState, type Pack } from './state';
export { checkForUpdate, useUpdate, type UpdateState } from './update';
