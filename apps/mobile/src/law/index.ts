export { BlockView } from './BlockView';
export { MarkedText, type Mark } from './MarkedText';
export { PartLabel } from './PartLabel';
export { PreviewHost } from './PreviewHost';
export { openRef, previewRef } from './previewState';
export { ProvisionText, useProvision } from './ProvisionText';
export { RefLinks, RefRows } from './RefLinks';
export { useCitation } from './useCitation';
export { PictureFrame, SignPicture } from './SignPicture';
