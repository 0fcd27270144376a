import { defineResource } from '../../resource.ts';
import { leases } from '../../store/leases.ts';

export const health = defineResource({
  setup({ routes, store }) {
    routes.router.get('/health', async (ctx) => {
      // A replica that has lost its database is not ready.
      await store.collection(leases).get('health');
      ctx.set('Cache-Control', 'no-store');
      ctx.body = { status: 'ok' };
    });
  },
});
