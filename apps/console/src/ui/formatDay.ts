/** `2027-03-29` as 29.03.2027. */
export const formatDay = (day: string): string => day.split('-').reverse().join('.');
