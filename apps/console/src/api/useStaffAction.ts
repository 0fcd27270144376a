import { useState } from 'react';
import { useLogoutIfAccessDenied, useNotify, useRefresh } from 'react-admin';

/** For a button: runs a call, says how it ended, and refreshes the page's data. `run` tells whether it succeeded. */
export function useStaffAction() {
  const [pending, setPending] = useState(false);
  const notify = useNotify();
  const refresh = useRefresh();
  const logoutIfDenied = useLogoutIfAccessDenied();

  async function run(action: () => Promise<unknown>, done: string): Promise<boolean> {
    setPending(true);
    try {
      await action();
      notify(done, { type: 'success' });
      refresh();
      return true;
    } catch (error) {
      if (!(await logoutIfDenied(error)))
        notify((error as Error).message, { type: 'error', multiLine: true });
      return false;
    } finally {
      setPending(false);
    }
  }

  return { run, pending };
}
