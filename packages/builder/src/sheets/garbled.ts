/** Signs that Ukrainian text has only when its encoding went wrong. */
const MISDECODED = /[\uFFFDЂЃѓЉЊЌЋЏђљњќћџЎўЈјЅѕ¤]|[ÐÑ][\u0080-\u00bf]/;

/** Letters that an encoding lacks are saved as question marks: so many in a row are taken for lost letters. */
export const isGarbled = (text: string, questionMarks: number): boolean =>
  MISDECODED.test(text) || text.includes('?'.repeat(questionMarks));
