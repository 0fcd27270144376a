import { formatMoment, localDate, localTime } from '@traffic-law/core/dates';
import { useStrings } from '../../i18n';
import { useSync } from './status';
import { strings } from './strings';

export function useStatusWords(): { headline: string; cause?: string } {
  const t = useStrings(strings);
  const { status } = useSync();
  if (status.state === 'failed') return { headline: t.failed, cause: t.faults[status.fault] };
  if (status.state !== 'synced') return { headline: t[status.state] };
  const today = localDate(status.at) === localDate(Date.now());
  return { headline: today ? t.synced(localTime(status.at)) : t.syncedOn(formatMoment(status.at)) };
}
