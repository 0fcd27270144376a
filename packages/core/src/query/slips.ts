const ALPHABET = [...'абвгдеєжзиіїйклмнопрстуфхцчшщьюя'];

/** Every spelling with one letter added, dropped or changed, or two neighbours swapped. */
export function oneSlipAway(word: string): string[] {
  const spellings = new Set<string>();
  for (let at = 0; at <= word.length; at++) {
    const [before, after] = [word.slice(0, at), word.slice(at)];
    spellings.add(before + after.slice(1));
    spellings.add(before + after.charAt(1) + after.charAt(0) + after.slice(2));
    for (const letter of ALPHABET)
      spellings.add(before + letter + after).add(before + letter + after.slice(1));
  }
  spellings.delete(word);
  return [...spellings];
}

/** A Ukrainian word typed on a Russian keyboard, where ы, э and ъ sit on the keys of і, є and ї. */
export function russianLetterReadings(word: string): string[] {
  if (!/[ыэъ]/.test(word)) return [];
  const byKey = word.replace(/ы/g, 'і').replace(/э/g, 'є');
  const bySound = word.replace(/и/g, 'і').replace(/ы/g, 'и').replace(/э/g, 'е');
  return [byKey.replace(/ъ/g, 'ї'), byKey.replace(/ъ/g, ''), bySound.replace(/ъ/g, '')];
}

const MOST_SPELLINGS = 128;

/** A word typed on a keyboard that has no і, ї or є: every way to put them back. */
export function withUkrainianVowels(word: string): string[] {
  if (/[іїє]/.test(word)) return [];
  let spellings = [''];
  for (const [at, letter] of [...word].entries()) {
    const afterVowel = /^$|[аеиоуяю]/.test(word.charAt(at - 1));
    const others = letter === 'и' ? (afterVowel ? 'ії' : 'иі') : letter === 'е' && afterVowel ? 'еє' : letter;
    spellings = spellings
      .flatMap((start) => [...others].map((other) => start + other))
      .slice(0, MOST_SPELLINGS);
  }
  return spellings;
}

/** Has a letter or an ending that Ukrainian lacks. */
export const looksRussian = (word: string): boolean =>
  !/[іїє]/.test(word) && /[ыэъ]|(?:и[еяию]|ая|ое|ую|[аеия]ть|[ая]ет|[аи]л|тся)$/.test(word);
