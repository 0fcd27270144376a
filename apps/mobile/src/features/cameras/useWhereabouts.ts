import { useRef, useState } from 'react';
import { locate } from '../../platform/location';
import type { Located } from '../../platform/location.types';

/** The position is asked for only by `find`, and lives only in this state. */
export function useWhereabouts() {
  const [located, setLocated] = useState<Located | null>(null);
  const [locating, setLocating] = useState(false);
  const latest = useRef(0);

  async function find() {
    const attempt = ++latest.current;
    setLocating(true);
    const result = await locate();
    if (attempt !== latest.current) return;
    setLocated(result);
    setLocating(false);
  }

  function forget() {
    latest.current++;
    setLocated(null);
    setLocating(false);
  }

  return {
    position: typeof located === 'object' ? located : null,
    failure: typeof located === 'string' && !locating ? located : null,
    locating,
    find: () => void find(),
    forget,
  };
}

export type Whereabouts = ReturnType<typeof useWhereabouts>;
