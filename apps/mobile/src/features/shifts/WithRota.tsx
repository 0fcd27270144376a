import type { ReactNode } from 'react';
import { Failure, Loading } from '../../ui';
import { useRota, type Rota } from './records';

export function WithRota({ children }: { children: (rota: Rota) => ReactNode }) {
  const { rota, error, retry } = useRota();
  if (rota) return children(rota);
  return error ? <Failure text={error.message} onRetry={retry} /> : <Loading />;
}
