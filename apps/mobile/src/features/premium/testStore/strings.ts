import { defineStrings } from '../../../i18n';

export const strings = defineStrings({
  uk: {
    title: 'Тестовий магазин',
    noMoney: 'Ціни вигадані, гроші не списуються.',
    choosePayment: 'Оберіть, чим закінчиться оплата.',
    chooseEvent: 'Оберіть, що станеться з підпискою.',
    payments: {
      approved: 'Схвалити оплату',
      declined: 'Відхилити оплату',
      slow: 'Схвалити за кілька секунд',
    },
    events: {
      cancel: 'Вимкнути поновлення',
      expire: 'Завершити зараз',
      renew: 'Поновити зараз',
      refund: 'Повернути кошти',
    },
  },
  en: {
    title: 'Test store',
    noMoney: 'The prices are made up, and no money is taken.',
    choosePayment: 'Choose how the payment ends.',
    chooseEvent: 'Choose what happens to the subscription.',
    payments: {
      approved: 'Approve the payment',
      declined: 'Decline the payment',
      slow: 'Approve in a few seconds',
    },
    events: { cancel: 'Turn off renewal', expire: 'Expire now', renew: 'Renew now', refund: 'Refund' },
  },
});
