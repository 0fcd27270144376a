import { useFieldValue } from 'react-admin';

const format = new Intl.DateTimeFormat('uk', {
  day: '2-digit',
  month: '2-digit',
  year: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
});

export function Moment({ at }: { at: string | null | undefined }) {
  if (!at) return '—';
  return (
    <time dateTime={at} style={{ whiteSpace: 'nowrap' }}>
      {format.format(new Date(at))}
    </time>
  );
}

export function MomentField(props: { source: string; label?: string }) {
  return <Moment at={useFieldValue(props)} />;
}
