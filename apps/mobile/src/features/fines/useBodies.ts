import type { BodyKind } from '@traffic-law/core/sanctions';
import { useStrings } from '../../i18n';
import { strings } from './strings';

/** «поліція або суд»; empty where the law names nobody. */
export function useBodies(decidedBy: readonly BodyKind[]): string {
  const t = useStrings(strings);
  return decidedBy.map((kind) => t.bodies[kind]).join(` ${t.or} `);
}
