const oneOf = (endings: string) => new RegExp(`(?:${endings.trim().split(/\s+/).join('|')})$`, 'g');

const REFLEXIVE = oneOf('ся сь');
const LEMMA_ENDING = oneOf('(?<![нрл])ти ий (?<=н)ій [аяоеєіиьй]');
const NOUN_ENDING = oneOf(`
  ого ому ими ами ями ові еві ий ій ої ою ею єю их іх им ім ах ях ам ям ів їв ом ем
  ый ой ая ое ые ых ым ую ие ия ию ии ов ей [аяоеєіїиыуюьй]`);
const VERB_ENDING = oneOf(`
  (?<![нрл])ти ть [аяиіуы](?:в|л|ла|ло|ли) [ую]?(?:ють|ємо|єте|єш|єть|є|ет|ют) [аяиу]ть [ие]те [иі]мо ит`);
const SUFFIX = oneOf(`
  [ую]ва ов[ую]ва ирова ь?ова [аяеєі]нн [аяеє]н н?[іо]ст [сцз]ьк ь?ств ниц ник ну ей ій ічн ичн альн [ое]в [нкаяиіїеуюь]`);
const VERB_PREFIX = /^(?:пере|при|роз|під|від|про|за|по|на|ви|до|об|[зсоув])/;

/** A root's last sound changes from word to word: пошкодити, пошкодження; сплата, сплачений. */
const ALTERNATIONS: [RegExp, string][] = [
  [/дж$/, 'д'],
  [/([бпвмф])л$/, '$1'],
  [/ч$/, 'т'],
  [/щ$/, 'ст'],
  [/ж$/, 'з'],
];

const SHORTEST_ROOT = 4;

function cut(word: string, ending: RegExp, shortest: number): string {
  ending.lastIndex = shortest;
  return word.slice(0, ending.exec(word)?.index);
}

function rootOf(base: string): string {
  const shorter = cut(base.replace(/ован$/, 'уван'), SUFFIX, SHORTEST_ROOT);
  if (shorter !== base) return rootOf(shorter);
  return ALTERNATIONS.reduce((root, [from, to]) => root.replace(from, to), base);
}

/** What a dictionary word shares with its kin: керувати, керування and керований give one stem. */
export const stemOfLemma = (lemma: string): string => rootOf(cut(cut(lemma, REFLEXIVE, 4), LEMMA_ENDING, 3));

/** A guess for a word that no dictionary has, such as slang. */
export const withoutEnding = (word: string): string => cut(word, NOUN_ENDING, 4);

/** `stemOfLemma` for a word in any form, by guesswork. */
export function stemOf(word: string): string {
  const plain = cut(word, REFLEXIVE, 4);
  const asVerb = cut(plain, VERB_ENDING, 4);
  return rootOf(asVerb === plain ? cut(plain, NOUN_ENDING, 3) : asVerb);
}

/** The stem of паркувати from that of припаркувати; null where too little would be left. */
export function withoutVerbPrefix(stem: string): string | null {
  const rest = stem.replace(VERB_PREFIX, '');
  return rest !== stem && rest.length >= SHORTEST_ROOT ? rest : null;
}

/** One spelling for stems that sound alike, which joins most Russian words to their Ukrainian cognates. */
export const soundOf = (stem: string): string =>
  stem
    .replace(/[ьъ]/g, '')
    .replace(/[иіїыеєэй]/g, 'и')
    .replace(/[оя]/g, 'а')
    .replace(/з/g, 'с')
    .replace(/(.)\1+/g, '$1');
