import { defineStrings } from '../../../i18n';

export const strings = defineStrings({
  uk: {
    timeLeft: 'Залишилося часу',
    questions: 'Питання іспиту',
    cell: (number: number, answered: boolean) => `Питання ${number}${answered ? ', є відповідь' : ''}`,
    previous: 'Попереднє питання',
    finish: 'Завершити іспит',
    finishAsk: 'Завершити іспит?',
    unanswered: (count: number) => `Без відповіді: ${count}. Вони не принесуть балів.`,
    allAnswered: 'Після цього відповіді не можна буде змінити.',
    submit: 'Здати відповіді',
    running: 'Триває іспит',
    answered: (count: number, all: number) => `Відповідей: ${count} з ${all}. Час іде.`,
    resume: 'Продовжити іспит',
    unsaved: 'Результат не вдалося зберегти. Звільніть місце на пристрої.',
  },
  en: {
    timeLeft: 'Time left',
    questions: 'The exam’s questions',
    cell: (number, answered) => `Question ${number}${answered ? ', answered' : ''}`,
    previous: 'Previous question',
    finish: 'Finish the exam',
    finishAsk: 'Finish the exam?',
    unanswered: (count) => `Not answered: ${count}. They score nothing.`,
    allAnswered: 'The answers cannot be changed afterwards.',
    submit: 'Submit the answers',
    running: 'An exam is under way',
    answered: (count, all) => `${count} of ${all} answered. The clock is running.`,
    resume: 'Continue the exam',
    unsaved: 'The result could not be saved. Free some space on the device.',
  },
});
