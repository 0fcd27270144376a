import type { Hit } from '@traffic-law/pack/search';
import { go } from '../../navigation/go';

/** A provision opens at the paragraph that was shown, with the same words marked. */
export function openHit({ kind, id, part, block, words }: Hit): void {
  if (kind === 'act') go('Act', { id });
  else if (kind === 'offence') go('Fine', { offenceId: id });
  else if (kind === 'fabula') go('Fabula', { id });
  else if (kind === 'memo') go('Memo', { id });
  else if (kind === 'sign' || kind === 'marking') go('Sign', { id });
  else {
    go('Reader', {
      id,
      ...(part !== null && { part }),
      ...(block !== null && { block: String(block) }),
      ...(words.length > 0 && { mark: words.join(' ') }),
    });
  }
}
