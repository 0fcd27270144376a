import { getLocales } from 'expo-localization';
import { languageSetting } from '../data/settings';

export type Language = 'uk' | 'en';
export type Strings<T> = Record<Language, T>;

/** A feature's wording. English must have every key that Ukrainian has, or the type checker objects. */
export const defineStrings = <T>(strings: { uk: T; en: NoInfer<T> }): Strings<T> => strings;

const deviceLanguage: Language = getLocales()[0]?.languageCode === 'en' ? 'en' : 'uk';
const resolve = (setting: Language | 'system') => (setting === 'system' ? deviceLanguage : setting);

export const useLanguage = (): Language => resolve(languageSetting.use());
export const useStrings = <T>(strings: Strings<T>): T => strings[useLanguage()];

/** For code outside components. */
export const currentStrings = <T>(strings: Strings<T>): T => strings[resolve(languageSetting.get())];

let ukrainianPlurals: Intl.PluralRules | undefined;

/** `countUk(5, 'стаття', 'статті', 'статей')` gives «5 статей». */
export function countUk(count: number, one: string, few: string, many: string): string {
  const form = (ukrainianPlurals ??= new Intl.PluralRules('uk')).select(count);
  return `${count} ${form === 'one' ? one : form === 'many' ? many : few}`;
}

export const countEn = (count: number, one: string, other = `${one}s`): string =>
  `${count} ${count === 1 ? one : other}`;
