import { listWordings } from '@traffic-law/pack/fabulas';
import { listOffenceTopics } from '@traffic-law/pack/fines';
import { definePackList } from '../../data/pack';

export const wordingList = definePackList('wordings', listWordings);
export const topicList = definePackList('offenceTopics', listOffenceTopics);

export const useWordings = wordingList.use;
