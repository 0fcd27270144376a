import { PLANS, STATES, type Entitlement } from '@traffic-law/core/entitlement';
import { z } from 'zod';
import { defineEndpoint } from '../client/index.ts';

const storeSchema = z.enum(['google', 'apple', 'test']);
export type StoreName = z.infer<typeof storeSchema>;

/** Google's purchase token, Apple's signed transaction or the test store's account. */
const receiptSchema = z.object({
  store: storeSchema,
  token: z.string().regex(/^\w[\w.-]{0,15999}$/, 'expected a store’s purchase token'),
});
export type Receipt = z.infer<typeof receiptSchema>;

export const MAX_RECEIPTS = 6;

const entitlementSchema = z.object({
  active: z.boolean(),
  plan: z.enum([...PLANS, 'trial', 'none']),
  expiresAt: z.iso.datetime().nullable(),
  checkedAt: z.iso.datetime(),
  state: z.enum(STATES),
  renews: z.boolean(),
}) satisfies z.ZodType<Entitlement>;

/** The stores whose receipts this server can check. */
export const listStores = defineEndpoint({
  method: 'GET',
  path: '/purchases/stores',
  request: z.object({}),
  reply: z.object({ stores: z.array(storeSchema) }),
});

/** The best entitlement that these receipts give. A 503 means that a store could not be asked, and settles nothing. */
export const verifyReceipts = defineEndpoint({
  method: 'POST',
  path: '/purchases/verify',
  request: z.object({ receipts: z.array(receiptSchema).min(1).max(MAX_RECEIPTS) }),
  reply: entitlementSchema.extend({
    /** Each receipt's state, in the order sent; null where its store did not answer. */
    states: z.array(z.enum(STATES).nullable()),
  }),
});
