import type { UseQueryResult } from '@tanstack/react-query';
import { listOffences, listOffenceTopics, type Offence, type OffenceTopic } from '@traffic-law/pack/fines';
import { usePackQuery } from '../../data/pack';

export interface Catalogue {
  topics: OffenceTopic[];
  offences: Offence[];
}

export const useCatalogue = (): UseQueryResult<Catalogue> =>
  usePackQuery(['offenceCatalogue'], async (db) => {
    const [topics, offences] = await Promise.all([listOffenceTopics(db), listOffences(db)]);
    return { topics, offences };
  });
