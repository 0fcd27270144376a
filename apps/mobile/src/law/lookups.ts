import { getProvisionPenalties } from '@traffic-law/pack/fines';
import { getProvision } from '@traffic-law/pack/law';
import { definePackLookup } from '../data/pack';

const provisions = definePackLookup('provision', getProvision);
const penalties = definePackLookup('provisionPenalties', getProvisionPenalties);

export const useProvision = provisions.use;

/** One read serves every part of the article. */
export const useProvisionPenalties = penalties.use;

/** All that the reader needs for its first frame. */
export function readProvisionAhead(id: string): void {
  provisions.readAhead(id);
  penalties.readAhead(id);
}
