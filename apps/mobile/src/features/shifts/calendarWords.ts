import type { IsoDate } from '@traffic-law/core/dates';
import {
  endOf,
  formatClock,
  isShift,
  weekdayOf,
  type Month,
  type ScheduledDay,
} from '@traffic-law/core/shifts';
import type { Language } from '../../i18n';
import { strings } from './strings';

const list = (words: string) => words.split(' ');

const ENGLISH_MONTHS = list(
  'January February March April May June July August September October November December',
);

const NAMES = {
  uk: {
    months: list(
      'Січень Лютий Березень Квітень Травень Червень Липень Серпень Вересень Жовтень Листопад Грудень',
    ),
    ofMonth: list('січня лютого березня квітня травня червня липня серпня вересня жовтня листопада грудня'),
    weekdays: list('Пн Вт Ср Чт Пт Сб Нд'),
  },
  en: { months: ENGLISH_MONTHS, ofMonth: ENGLISH_MONTHS, weekdays: list('Mon Tue Wed Thu Fri Sat Sun') },
};

const monthIndex = (date: IsoDate | Month) => Number(date.slice(5, 7)) - 1;

export const weekdayNames = (language: Language): string[] => NAMES[language].weekdays;

export const monthName = (month: Month, language: Language): string =>
  `${NAMES[language].months[monthIndex(month)]} ${month.slice(0, 4)}`;

/** «Пт, 5 березня». */
export const dayName = (date: IsoDate, language: Language): string =>
  `${NAMES[language].weekdays[weekdayOf(date)]}, ${Number(date.slice(8))} ${NAMES[language].ofMonth[monthIndex(date)]}`;

/** «Нічна зміна, 20:00–08:00», or «Вихідний». */
export function describeDay(day: ScheduledDay, language: Language): string {
  const name = strings[language].kindNames[day.kind];
  return isShift(day) ? `${name}, ${formatClock(day.start)}–${formatClock(endOf(day).minute)}` : name;
}
