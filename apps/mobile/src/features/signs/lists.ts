import { listPictures, listSigns } from '@traffic-law/pack/signs';
import { definePackList } from '../../data/pack';

export const signList = definePackList('signs', listSigns);
export const pictureList = definePackList('pictures', listPictures);
