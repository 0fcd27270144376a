import { Notice } from '../../../ui';
import { useStanding } from './useStanding';

export function StandingNotice() {
  const standing = useStanding();
  return standing && <Notice {...standing} />;
}
