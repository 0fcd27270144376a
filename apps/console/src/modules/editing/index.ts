import FabulaIcon from '@mui/icons-material/EditNoteOutlined';
import OffenceIcon from '@mui/icons-material/GavelOutlined';
import PictureIcon from '@mui/icons-material/ImageOutlined';
import MemoIcon from '@mui/icons-material/MenuBookOutlined';
import { MAX_PICTURE_BYTES, MAX_PICTURE_SIDE } from '@traffic-law/api/editing';
import type { ConsoleModule } from '../types.ts';
import { entryResource } from './entryResource.tsx';
import { FabulaFields } from './FabulaFields.tsx';
import { MemoFields } from './MemoFields.tsx';
import { OffenceFields } from './OffenceFields.tsx';
import { PictureList } from './PictureList.tsx';

export const editing: ConsoleModule = {
  resources: [
    entryResource('memos', 'Пам’ятки', MemoIcon, MemoFields),
    entryResource('fabulas', 'Фабули', FabulaIcon, FabulaFields),
    entryResource('offences', 'Порушення', OffenceIcon, OffenceFields),
    { name: 'pictures', list: PictureList, icon: PictureIcon, options: { label: 'Зображення' } },
  ],
  actions: {
    'entry.edit': 'Редагування запису',
    'entry.revert': 'Скасування правки',
    'picture.upload': 'Завантаження зображення',
    'picture.approve': 'Схвалення зображення',
    'picture.remove': 'Вилучення зображення',
  },
  refusals: {
    'entry-overtaken': 'Колега вже змінив цей запис. Скопіюйте свій текст і відкрийте запис знову.',
    'entry-exists': 'Запис із таким ідентифікатором уже є.',
    'bad-picture': `Потрібен цілий файл PNG або JPEG: до ${MAX_PICTURE_BYTES / 1024} КБ і до ${MAX_PICTURE_SIDE} пікселів завширшки й заввишки.`,
  },
};
