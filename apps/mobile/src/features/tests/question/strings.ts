import { defineStrings } from '../../../i18n';

export const strings = defineStrings({
  uk: {
    options: 'Варіанти відповіді',
    right: 'Правильно',
    wrong: 'Неправильно',
    skipped: 'Без відповіді',
    rightAnswer: 'Правильна відповідь',
    yourAnswer: 'Ваша відповідь',
    findLaw: 'Знайти норму за словами питання',
    roadRules: 'ПДР',
    report: 'Повідомити про помилку',
    doubts: {
      removed: 'Це питання вилучено з банку. Його відповідь могла застаріти.',
      edited: 'Відтоді це питання змінено. Тут воно таке, яким ви його бачили.',
      lawChanged: 'Норму змінено після перевірки цього питання. Звірте відповідь із текстом закону.',
    },
  },
  en: {
    options: 'Options',
    right: 'Right',
    wrong: 'Wrong',
    skipped: 'Not answered',
    rightAnswer: 'Right answer',
    yourAnswer: 'Your answer',
    findLaw: 'Search the law for these words',
    roadRules: 'ПДР',
    report: 'Report an error',
    doubts: {
      removed: 'This question has been removed from its bank. Its answer may be out of date.',
      edited: 'This question has been edited since. It is shown here as you saw it.',
      lawChanged:
        'The provision was amended after this question was checked. Compare the answer with the law.',
    },
  },
});
