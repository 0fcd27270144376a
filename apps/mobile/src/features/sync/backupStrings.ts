import { ARCHIVE_LIMIT_MB } from '@traffic-law/core/archive';
import { countEn, countUk, defineStrings } from '../../i18n';

export const backupStrings = defineStrings({
  uk: {
    title: 'Експорт та імпорт',
    export: 'Експорт',
    exportTip:
      'Один файл з усім, що ви створили: нотатки, закладки, графік змін, чернетки, результати тестів і налаштування.',
    unencrypted:
      'Файл не зашифровано, а чернетки можуть містити дані інших людей. Зберігайте його в надійному місці.',
    save: 'Зберегти у файл',
    exportFailed: 'Не вдалося створити файл. Перевірте, чи є вільне місце на пристрої.',
    import: 'Імпорт',
    importTip:
      'Дані з файлу буде об’єднано з вашими. Новіші зміни на цьому пристрої залишаться, а видалені нотатки й закладки не повернуться.',
    choose: 'Вибрати файл',
    imported: (count: number) => `Імпортовано: ${countUk(count, 'запис', 'записи', 'записів')}`,
    nothingNew: 'У файлі немає нічого нового',
    held: (count: number) => `Записи, які з’являться після оновлення застосунку: ${count}.`,
    unchanged: 'Нічого не змінено',
    faults: {
      foreign: 'Це не файл експорту з цього застосунку.',
      damaged: 'Файл пошкоджено або завантажено не повністю. Спробуйте іншу копію.',
      newer: 'Файл створено новішою версією застосунку. Оновіть застосунок і спробуйте ще раз.',
      huge: `Файл більший за ${ARCHIVE_LIMIT_MB} МБ.`,
      failed: 'Не вдалося прочитати файл або зберегти дані. Перевірте, чи є вільне місце на пристрої.',
    },
  },
  en: {
    title: 'Export and import',
    export: 'Export',
    exportTip:
      'One file with all that you made: notes, bookmarks, the shift schedule, drafts, test results and settings.',
    unencrypted:
      'The file is not encrypted, and drafts may hold other people’s data. Keep it somewhere safe.',
    save: 'Save to a file',
    exportFailed: 'Could not make the file. Check that the device has free space.',
    import: 'Import',
    importTip:
      'The file’s data is merged with yours. Later changes on this device stay as they are, and deleted notes and bookmarks do not come back.',
    choose: 'Choose a file',
    imported: (count) => `Imported ${countEn(count, 'record')}`,
    nothingNew: 'The file holds nothing new',
    held: (count) => `Records that will appear once the app is updated: ${count}.`,
    unchanged: 'Nothing was changed',
    faults: {
      foreign: 'This is not an export from this app.',
      damaged: 'The file is damaged or incomplete. Try another copy.',
      newer: 'The file was made by a newer version of the app. Update the app and try again.',
      huge: `The file is larger than ${ARCHIVE_LIMIT_MB} MB.`,
      failed: 'Could not read the file or save its data. Check that the device has free space.',
    },
  },
});
