import { definePreference } from '../../data/personal';

/** The time of publishing of the last update whose changes the user opened or dismissed. */
export const changesSeen = definePreference<string | null>('changesSeen', null);
