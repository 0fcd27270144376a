import { randomBytes } from 'node:crypto';
import { MIN_PASSWORD_LENGTH } from '@traffic-law/api/staff';
import { z } from 'zod';
import { accounts, newAccount } from '../../auth/accounts.ts';
import type { Services } from '../../resource.ts';

const LOGIN = 'admin';

export const staffSettings = z.object({
  STAFF_PASSWORD: z.string().max(200).optional(),
  STAFF_RESET: z.stringbool().default(false),
});

/** Makes `admin` where there is no staff yet, or anew when the operator asks for a reset. */
export async function ensureFirstAccount(
  { store, core, tellOperator }: Services,
  { STAFF_PASSWORD, STAFF_RESET }: z.output<typeof staffSettings>,
): Promise<void> {
  const staff = store.collection(accounts);
  if (!STAFF_RESET && (await staff.count()) > 0) return;
  const isExposed = core.production || !['127.0.0.1', '::1', 'localhost'].includes(core.HOST);
  const isWeak =
    STAFF_PASSWORD === undefined ? core.production : isExposed && STAFF_PASSWORD.length < MIN_PASSWORD_LENGTH;
  if (isWeak) {
    throw new Error(
      `Bad settings. STAFF_PASSWORD: the first account needs ${MIN_PASSWORD_LENGTH} or more characters`,
    );
  }

  const password = STAFF_PASSWORD ?? randomBytes(15).toString('base64url');
  const account = await newAccount(LOGIN, password);
  if (STAFF_RESET) await staff.delete(LOGIN);
  if ((await staff.insert(account)) && !STAFF_PASSWORD) {
    tellOperator(`Staff console at /admin. Login: ${LOGIN}  Password: ${password}  (shown only this once)`);
  }
}
