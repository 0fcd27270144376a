import { addStaff, listStaff, removeStaff } from '@traffic-law/api/staff';
import { accounts, newAccount } from '../../auth/accounts.ts';
import { listPage } from '../../http/listPage.ts';
import { notFound, Refusal } from '../../http/refusal.ts';
import { defineResource } from '../../resource.ts';
import { ensureFirstAccount, staffSettings } from './firstAccount.ts';
import { addSessionRoutes } from './sessionRoutes.ts';

export const staff = defineResource({
  settings: staffSettings,

  async setup(services, settings) {
    const { routes } = services;
    const members = services.store.collection(accounts);
    await ensureFirstAccount(services, settings);
    addSessionRoutes(services);

    routes.staff(listStaff, (paging) => listPage(members, paging));

    routes.staff(addStaff, async ({ login, password }, { audit, ctx }) => {
      const account = await newAccount(login, password);
      if (!(await members.insert(account))) throw new Refusal(409, 'login-taken', 'This login is taken');
      await audit('staff.add', login);
      ctx.status = 201;
      return account;
    });

    routes.staff(removeStaff, async ({ id }, { login, audit }) => {
      if (id === login) throw new Refusal(409, 'own-account', 'Only a colleague can remove your account');
      if (!(await members.delete(id))) throw notFound('account');
      await audit('staff.remove', id);
      return { id };
    });
  },
});
