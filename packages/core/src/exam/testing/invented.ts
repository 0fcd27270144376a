import { bankAboutSchema } from '../bank.ts';
import type { Question } from '../question.ts';

export const BANK = bankAboutSchema.parse({
  id: 'boats',
  title: { uk: 'Човни', en: 'Boats' },
  owner: { uk: 'Пристань', en: 'The pier' },
  date: null,
  standing: 'unofficial',
});

/** Its second option is the right one. */
export const inventQuestion = (id: number | string, topic = 'Весла'): Question => ({
  bankId: BANK.id,
  id: String(id),
  topic,
  text: `Скільки весел у човна ${id}?`,
  options: ['Одне', 'Два', 'Три'],
  correctIndex: 1,
  explanation: null,
  ref: null,
  section: null,
  lawChanged: false,
});
