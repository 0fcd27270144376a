import { sessionSchema, type Session } from '@traffic-law/api/staff';

const KEY = 'staff-session';

/** Null once its token has expired. */
export function currentSession(): Session | null {
  const session = sessionSchema.safeParse(JSON.parse(localStorage.getItem(KEY) ?? 'null')).data;
  return session && Date.parse(session.expiresAt) > Date.now() ? session : null;
}

export const keepSession = (session: Session): void => localStorage.setItem(KEY, JSON.stringify(session));

export const dropSession = (): void => localStorage.removeItem(KEY);
