import type { ProvisionId } from '@traffic-law/core/ids';
import type { Act, Provision, Section } from '@traffic-law/pack/law';

export interface LawAct extends Act {
  /** Other names by which people cite it: «кпап», «580-VIII», «про нацполіцію». */
  aliases: string[];
  sections: Section[];
  /** In reading order; empty for an act whose text the pack lacks. */
  provisions: Provision[];
}

export interface Law {
  /** Every catalogued act by its id, in the catalogue's order. */
  acts: ReadonlyMap<string, LawAct>;
  /** Every provision by its id, in reading order. */
  provisions: ReadonlyMap<ProvisionId, Provision>;
}
