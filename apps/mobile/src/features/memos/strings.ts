import { defineStrings } from '../../i18n';

export const strings = defineStrings({
  uk: {
    memos: 'Пам’ятки',
    memo: 'Пам’ятка',
    audiences: {
      drivers: 'Водіям',
      everyone: 'Кожному',
      military: 'Служба й мобілізація',
      officers: 'Поліцейським',
    },
    unofficial: 'Неофіційна пам’ятка',
    origin:
      'Пам’ятки написала мовна модель за текстом закону, юрист їх не перевіряв. Торкніться посилання під порадою, щоб прочитати саму норму.',
    call: (number: string, label: string) => `Зателефонувати ${number}: ${label}`,
    cannotCall: (number: string) => `Наберіть ${number} з телефона.`,
    next: 'Далі',
    tools: { Checklist: 'Чекліст оформлення ДТП', Drafts: 'Скласти чернетку', Fines: 'Знайти свій штраф' },
    missing: 'Такої пам’ятки немає',
    missingTip: 'Можливо, її вилучено після зміни закону.',
    all: 'Усі пам’ятки',
    lawChanged: 'Закон змінився',
    lawChangedTip: 'Пам’ятка може бути неповною чи застарілою. Звірте її з нормами за посиланнями.',
    statementChanged: 'Цю норму змінено після перевірки. Прочитайте її чинний текст.',
  },
  en: {
    memos: 'Memos',
    memo: 'Memo',
    audiences: {
      drivers: 'For drivers',
      everyone: 'For everyone',
      military: 'Service and mobilisation',
      officers: 'For officers',
    },
    unofficial: 'Unofficial memo',
    origin:
      'Memos are model-written from the law’s text, and no lawyer has reviewed them. Tap the link under a statement to read the provision itself.',
    call: (number, label) => `Call ${number}: ${label}`,
    cannotCall: (number) => `Dial ${number} on a phone.`,
    next: 'Next',
    tools: { Checklist: 'Accident checklist', Drafts: 'Write a draft', Fines: 'Find your fine' },
    missing: 'There is no such memo',
    missingTip: 'It may have been withdrawn after the law changed.',
    all: 'All memos',
    lawChanged: 'The law has changed',
    lawChangedTip: 'This memo may be incomplete or out of date. Check it against the linked provisions.',
    statementChanged: 'This provision was amended after the check. Read its current text.',
  },
});
