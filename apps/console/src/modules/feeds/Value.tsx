import type { FeedValues } from '@traffic-law/api/feeds';
import { Moment } from '../../ui/Moment.tsx';
import type { FieldView } from './feedViews.ts';

export function Value({ field: { name, kind }, values }: { field: FieldView; values: FeedValues }) {
  const value = values[name] ?? '';
  if (value === '') return kind === 'number' ? 'невідомо' : '—';
  if (kind === 'moment') return <Moment at={String(value)} />;
  if (kind === 'flag') return value ? 'так' : 'ні';
  return typeof kind === 'object' ? kind[String(value)] : value;
}
