import { createSpace, deleteSpace, throwAsSyncError } from '@traffic-law/api/sync';
import { keysOf, newCode } from '@traffic-law/core/sync';
import { api } from '../../data/api';
import { randomBytes } from '../../platform/random';
import { savedCode, spaceTransport } from './remote';
import { useSync } from './status';
import { syncNow } from './syncNow';

const tokenOf = (code: string) => keysOf(code, randomBytes).token;

async function enter(code: string): Promise<void> {
  await savedCode.set(code);
  useSync.setState({ code, status: { state: 'syncing' } });
  void syncNow();
}

export async function startSpace(): Promise<void> {
  const code = newCode(randomBytes);
  await api.call(createSpace, { token: tokenOf(code) }).catch(throwAsSyncError);
  await enter(code);
}

/** The code is kept only once the server has admitted it. */
export async function joinSpace(code: string): Promise<void> {
  await spaceTransport(code).pull(null);
  await enter(code);
}

/** The records stay, here and in the space. */
export async function leaveSpace(): Promise<void> {
  await savedCode.remove();
  useSync.setState({ code: null, status: { state: 'local' } });
  void syncNow();
}

/** Erases the server's copy. Each device keeps its own. */
export async function eraseSpace(code: string): Promise<void> {
  await api.call(deleteSpace, { token: tokenOf(code) }).catch(throwAsSyncError);
  await leaveSpace();
}
