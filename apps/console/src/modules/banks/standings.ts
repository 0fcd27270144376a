import type { Standing } from '@traffic-law/api/banks';

export const STANDING_NAMES: Record<Standing, string> = {
  official: 'Офіційний',
  unverified: 'Неперевірена копія',
  unofficial: 'Неофіційний',
};
