import { answerSignal, getCitedArticle, getInboxSignal, listInbox } from '@traffic-law/api/signals';
import { listPage } from '../../http/listPage.ts';
import { notFound } from '../../http/refusal.ts';
import type { Services } from '../../resource.ts';
import { answer } from './answer.ts';
import { createCitedArticles } from './citedArticle.ts';
import { storedSignals } from './collections.ts';
import { subjectOf } from './receive.ts';

export function addInboxRoutes(services: Services, sendPushes: () => void): void {
  const { routes, store } = services;
  const signals = store.collection(storedSignals);
  const citedArticle = createCitedArticles(services);

  async function existing(id: string) {
    const signal = await signals.get(id);
    if (!signal) throw notFound('signal');
    return signal;
  }

  routes.staff(listInbox, ({ status, type, subject, sender, since, ...paging }) =>
    listPage(signals, paging, {
      status,
      type,
      sender,
      subject: subject ? subjectOf(subject) : undefined,
      createdAt: { gte: since },
    }),
  );

  routes.staff(getInboxSignal, ({ id }) => existing(id));

  routes.staff(getCitedArticle, async ({ id }) => ({
    article: await citedArticle((await existing(id)).reference),
  }));

  routes.staff(answerSignal, async (input, { login, audit }) => {
    const signal = await answer(signals, await existing(input.id), input, login);
    await audit(`signal.${signal.status}`, signal.id, input.reply || undefined);
    if (signal.pushDueAt) sendPushes();
    return signal;
  });
}
