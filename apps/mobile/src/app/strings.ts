import { defineStrings } from '../i18n';

export const strings = defineStrings({
  uk: {
    promise: 'Потрібна стаття, штраф і наступний крок. За секунди й без зв’язку.',
    accept: 'Зрозуміло',
    downloading: 'Завантажуємо закони',
    onlyOnce: 'Це потрібно один раз. Далі довідник працює без інтернету.',
    packFailed: 'Не вдалося завантажити закони. Для першого запуску потрібен інтернет.',
    storeFailed:
      'Не вдалося відкрити ваші дані. Їх не змінено. Перевірте вільне місце та дозвіл на зберігання даних.',
  },
  en: {
    promise: 'The provision, the fine and the next step. In seconds, with no signal.',
    accept: 'I understand',
    downloading: 'Downloading the laws',
    onlyOnce: 'This is needed once. After it the reference works offline.',
    packFailed: 'Could not download the laws. The first launch needs the internet.',
    storeFailed:
      'Could not open your data. It has not been changed. Check free space and the permission to store data.',
  },
});
