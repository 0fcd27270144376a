import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

/** OWASP's setting for 32 MiB. A hash records its own cost, so this one can rise. */
const COST = { N: 2 ** 15, r: 8, p: 3 };

export interface PasswordHash {
  cost: typeof COST;
  salt: string;
  key: string;
}

const derive = (password: string, { cost, salt }: Omit<PasswordHash, 'key'>) =>
  new Promise<Buffer>((resolve, reject) =>
    scrypt(password.normalize('NFKC'), salt, 32, { ...cost, maxmem: 256 * cost.N * cost.r }, (error, key) =>
      error ? reject(error) : resolve(key),
    ),
  );

export async function hashPassword(password: string): Promise<PasswordHash> {
  const recipe = { cost: COST, salt: randomBytes(16).toString('base64') };
  return { ...recipe, key: (await derive(password, recipe)).toString('base64') };
}

/** With no hash it takes as long to say no, so that timing does not tell which logins exist. */
export async function isPassword(password: string, hash: PasswordHash | undefined): Promise<boolean> {
  const key = await derive(password, hash ?? { cost: COST, salt: '' });
  return hash !== undefined && timingSafeEqual(key, Buffer.from(hash.key, 'base64'));
}
