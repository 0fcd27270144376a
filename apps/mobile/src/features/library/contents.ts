import { getContents } from '@traffic-law/pack/law';
import { definePackLookup } from '../../data/pack';

export const actContents = definePackLookup('contents', getContents);
