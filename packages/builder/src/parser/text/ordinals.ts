const STEMS = [
  'перш',
  'друг',
  'трет',
  'четверт',
  'п.ят',
  'шост',
  'сьом',
  'восьм',
  'дев.ят',
  'десят',
  'одинадцят',
  'дванадцят',
  'тринадцят',
  'чотирнадцят',
  'п.ятнадцят',
  'шістнадцят',
  'сімнадцят',
  'вісімнадцят',
  'дев.ятнадцят',
  'двадцят',
];
const ENDING = '(?:ьої|ьою|ій|ої|ою|а|я|у|ю)(?![а-яіїє])';
const BY_VALUE = STEMS.map((stem) => new RegExp(`^(?:двадцять )?${stem}${ENDING}`));

/** A feminine ordinal in any case, as parts are named: «другою», «двадцять першої». */
export const ORDINAL = `(?:двадцять )?(?:${STEMS.join('|')})${ENDING}`;

export const ordinalValue = (words: string): number =>
  BY_VALUE.findIndex((pattern) => pattern.test(words)) + 1 + (words.startsWith('двадцять ') ? 20 : 0);
