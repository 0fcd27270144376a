import { listAudit } from '@traffic-law/api/staff';
import { auditLog } from '../../auth/auditLog.ts';
import { listPage } from '../../http/listPage.ts';
import { defineResource } from '../../resource.ts';

export const audit = defineResource({
  setup({ routes, store }) {
    routes.staff(listAudit, ({ login, action, target, ...paging }) =>
      listPage(store.collection(auditLog), paging, { login: login?.toLowerCase(), action, target }),
    );
  },
});
