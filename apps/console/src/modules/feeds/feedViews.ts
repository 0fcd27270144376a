import { borderEntrySchema, cameraEntrySchema, type FeedName } from '@traffic-law/api/feeds';
import { useResourceContext } from 'react-admin';
import type { z } from 'zod';

export interface FieldView {
  name: string;
  label: string;
  kind: 'text' | 'number' | 'flag' | 'moment' | Record<string, string>;
  /** Also a column of the list. */
  listed?: boolean;
  hint?: string;
}

interface FeedView {
  shape: Record<string, z.ZodType>;
  fields: FieldView[];
  /** The jobs that read its sources; the first is the one that it cannot do without. */
  jobs: string[];
  setting: string;
  advice: string;
  importAdvice: string;
}

const COUNTRIES = { PL: 'Польща', SK: 'Словаччина', HU: 'Угорщина', RO: 'Румунія', MD: 'Молдова' };
const hint = 'Порожнє поле означає «невідомо»';

const VIEWS: Record<FeedName, FeedView> = {
  border: {
    shape: borderEntrySchema.shape,
    fields: [
      { name: 'name', label: 'Пункт пропуску', kind: 'text', listed: true },
      { name: 'neighbour', label: 'Країна', kind: COUNTRIES, listed: true },
      { name: 'cars', label: 'Легкові', kind: 'number', listed: true, hint },
      { name: 'carsPerHour', label: 'Легкових за годину', kind: 'number', listed: true, hint },
      { name: 'lorries', label: 'Вантажівки', kind: 'number', listed: true, hint },
      { name: 'countedAt', label: 'Станом на', kind: 'moment', listed: true, hint: 'Коли пораховано чергу' },
      { name: 'closed', label: 'Закрито', kind: 'flag' },
      { name: 'carsBarred', label: 'Без легкових', kind: 'flag' },
    ],
    jobs: ['border', 'echerha'],
    setting: 'BORDER_URL',
    advice:
      'Виправлення діє, доки його не скасовано. Числа, стан і час закріплюються разом: якщо змінити щось із них, нові дані джерела для цього пункту не показуватимуться.',
    importAdvice:
      'Рядок знаходять за назвою пункту; для нового потрібна й країна. Якщо в рядку є числа, потрібен київський час у «Станом на», а порожні числа стануть невідомими.',
  },
  cameras: {
    shape: cameraEntrySchema.shape,
    fields: [
      { name: 'road', label: 'Дорога', kind: 'text', listed: true },
      { name: 'km', label: 'Кілометр', kind: 'text', listed: true, hint: 'Наприклад, 97+297' },
      { name: 'region', label: 'Область або місто', kind: 'text', listed: true },
      { name: 'direction', label: 'Напрямок', kind: 'text', listed: true, hint: 'Куди дивиться камера' },
      { name: 'speedLimit', label: 'Обмеження', kind: 'number', listed: true, hint },
      { name: 'seasonalLimit', label: 'Сезонне обмеження', kind: 'number', hint: 'Умови вкажіть у примітці' },
      { name: 'type', label: 'Тип', kind: { fixed: 'Стаціонарна', average: 'Середня швидкість' } },
      { name: 'note', label: 'Примітка', kind: 'text' },
      { name: 'lat', label: 'Широта', kind: 'number' },
      { name: 'lon', label: 'Довгота', kind: 'number' },
    ],
    jobs: ['cameras'],
    setting: 'CAMERAS_URL',
    advice: 'Виправлені поля лишаються такими, доки виправлення не скасовано. Решта оновлюється з мапи.',
    importAdvice:
      'Камеру знаходять за широтою й довготою (до 50 м) і напрямком; для нової потрібна й дорога. Порожня клітинка нічого не змінює.',
  },
};

export function useFeedView(): FeedView & { feed: FeedName } {
  const feed = useResourceContext() as FeedName;
  return { feed, ...VIEWS[feed] };
}
