import { formatDate, localDate } from '@traffic-law/core/dates';

export const dayOf = (moment: string): string => formatDate(localDate(Date.parse(moment)));
