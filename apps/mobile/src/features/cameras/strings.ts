import { formatDecimal } from '@traffic-law/core/numbers';
import { countEn, countUk, defineStrings, type Language } from '../../i18n';

function distance(metres: number, language: Language, [m, km]: [string, string]): string {
  const rounded = Math.round(metres / 10) * 10;
  return rounded < 1000
    ? `${rounded}\u00a0${m}`
    : `${formatDecimal(metres / 1000, language, metres < 10_000 ? 1 : 0)}\u00a0${km}`;
}

export const strings = defineStrings({
  uk: {
    title: 'Камери',
    filter: 'Дорога, вулиця або місто',
    staleAdvice: 'Могли з’явитися нові камери.',
    type: 'Тип камери',
    types: { fixed: 'Стаціонарна', average: 'Середня швидкість' },
    order: 'Порядок',
    byRoad: 'За дорогою',
    nearest: 'Спершу найближчі',
    locating: 'Визначаємо, де ви…',
    located: 'Відстані — по прямій. Ваше місце не залишає пристрою.',
    denied:
      'Немає дозволу на геолокацію, тому список упорядковано за дорогою. Дозвіл можна дати в налаштуваннях.',
    unavailable:
      'Не вдалося визначити місце, тому список упорядковано за дорогою. Перевірте, чи ввімкнено геолокацію.',
    count: (count: number) => countUk(count, 'камера', 'камери', 'камер'),
    km: (mark: string) => `км\u00a0${mark}`,
    faces: (direction: string) => `Напрямок: ${direction}`,
    limit: (limit: number) => `Обмеження ${limit} км/год`,
    noLimit: 'Обмеження невідоме',
    seasonal: (limit: number) => `Сезонно ${limit} км/год`,
    distance: (metres: number) => distance(metres, 'uk', ['м', 'км']),
    openInMaps: 'Відкрити на мапі',
    noMatchAdvice: 'Спробуйте коротший запит або інший тип камери.',
    credit: 'за даними МВС',
    source: 'Джерело',
    ministry: 'Міністерство внутрішніх справ України',
    ministryTerms: 'Мапа камер фото- й відеофіксації',
    method:
      'Напрямок — це куди дивиться камера, зазвичай назустріч руху. Завжди зважайте на знаки на дорозі.',
  },
  en: {
    title: 'Cameras',
    filter: 'Road, street or town',
    staleAdvice: 'There may be new cameras.',
    type: 'Camera type',
    types: { fixed: 'Fixed', average: 'Average speed' },
    order: 'Order',
    byRoad: 'By road',
    nearest: 'Nearest first',
    locating: 'Finding where you are…',
    located: 'Distances are in a straight line. Your position never leaves this device.',
    denied: 'Location is not allowed, so the list is sorted by road. You can allow it in the settings.',
    unavailable:
      'Your position could not be found, so the list is sorted by road. Check that location is on.',
    count: (count: number) => countEn(count, 'camera'),
    km: (mark: string) => `km\u00a0${mark}`,
    faces: (direction: string) => `Direction: ${direction}`,
    limit: (limit: number) => `Limit ${limit} km/h`,
    noLimit: 'Limit unknown',
    seasonal: (limit: number) => `Seasonally ${limit} km/h`,
    distance: (metres: number) => distance(metres, 'en', ['m', 'km']),
    openInMaps: 'Open in maps',
    noMatchAdvice: 'Try fewer words, or another type of camera.',
    credit: 'from the interior ministry',
    source: 'Source',
    ministry: 'Ministry of Internal Affairs of Ukraine',
    ministryTerms: 'Its map of enforcement cameras',
    method:
      'The direction is where the camera looks, usually at oncoming traffic. Always go by the signs on the road.',
  },
});
