import { defineStrings } from '../../i18n';

export const strings = defineStrings({
  uk: {
    fabulas: 'Фабули',
    fabula: 'Фабула',
    filter: 'Порушення або стаття',
    unofficial: 'Неофіційний зразок',
    unofficialList: 'Неофіційні зразки опису правопорушень.',
    origin:
      'Зразок написала мовна модель за текстом закону, юрист його не перевіряв. Заповніть позначені місця та звірте з обставинами справи.',
    sex: 'Стать особи',
    sexes: { male: 'Чоловік', female: 'Жінка' },
    draft: 'Скласти чернетку',
    penalty: 'Стягнення',
    grounds: 'Підстави',
    filterTip: 'Спробуйте коротше слово або номер статті.',
    missing: 'Такої фабули немає',
    missingTip: 'Можливо, її вилучено після зміни закону.',
    all: 'Усі фабули',
    lawChanged: 'Закон змінився',
    lawChangedTip: 'Норму змінено після перевірки цього зразка. Прочитайте її чинний текст.',
  },
  en: {
    fabulas: 'Fabulas',
    fabula: 'Fabula',
    filter: 'Offence or article',
    unofficial: 'Unofficial sample',
    unofficialList: 'Unofficial samples of offence descriptions.',
    origin:
      'This sample is model-written from the law’s text, and no lawyer has reviewed it. Fill in the marked places and check it against the facts.',
    sex: 'The person’s sex',
    sexes: { male: 'Man', female: 'Woman' },
    draft: 'Draft from this',
    penalty: 'Penalty',
    grounds: 'Grounds',
    filterTip: 'Try a shorter word or an article’s number.',
    missing: 'There is no such fabula',
    missingTip: 'It may have been withdrawn after the law changed.',
    all: 'All fabulas',
    lawChanged: 'The law has changed',
    lawChangedTip: 'The provision was amended after this sample was checked. Read its current text.',
  },
});
