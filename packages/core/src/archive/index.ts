export { ARCHIVE_LIMIT_MB, readArchive, writeArchive, type ArchiveFault } from './file.ts';
export { gatherArchive, mergeArchive, showHeld, type Catalogue } from './transfer.ts';
