const STEMS = [
  ...'перш друг трет четверт п’ят шост сьом восьм дев’ят десят одинадцят дванадцят тринадцят'.split(' '),
  ...'чотирнадцят п’ятнадцят шістнадцят сімнадцят вісімнадцят дев’ятнадцят двадцят'.split(' '),
];

/** «перша», «першу», «першою», «третьої», «другий». */
const ORDINAL = `(?<![\\p{L}’])(${STEMS.join('|')})(?:ь?ою|ь?ої|а|я|у|ю|ий|ій|им)(?![\\p{L}’])`;

const ORDINALS = new RegExp(`(-)?${ORDINAL}`, 'gu');

/** «першою-четвертою та сьомою» is 1, 2, 3, 4 and 7. */
export function readOrdinals(text: string): number[] {
  const numbers: number[] = [];
  for (const [, dash, stem = ''] of text.matchAll(ORDINALS)) {
    const number = STEMS.indexOf(stem) + 1;
    const from = dash ? (numbers.at(-1) ?? number - 1) + 1 : number;
    for (let next = from; next <= number; next++) numbers.push(next);
  }
  return numbers;
}
