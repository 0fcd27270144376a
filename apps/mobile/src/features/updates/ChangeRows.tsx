import { parseRef } from '@traffic-law/core/ids';
import type { ActChange, FineChange, ProvisionChange } from '@traffic-law/pack/changes';
import { summaryOf } from '@traffic-law/pack/fines';
import { useLanguage, useStrings } from '../../i18n';
import { go } from '../../navigation/go';
import { Icon, Row, Span } from '../../ui';
import { Differences } from './Differences';
import { strings } from './strings';

const KIND_COLORS = { added: 'good', amended: 'muted', repealed: 'bad', removed: 'bad' } as const;

export function ProvisionRow({
  change,
  open,
  onToggle,
}: {
  change: ProvisionChange;
  open: boolean;
  onToggle(): void;
}) {
  const t = useStrings(strings);
  const { citation, kind, title } = change;
  return (
    <>
      <Row
        title={title || citation}
        subtitle={
          <>
            {citation} · <Span color={KIND_COLORS[kind]}>{t.kinds[kind]}</Span>
          </>
        }
        value={<Icon name={open ? 'chevron-up' : 'chevron-down'} color="outline" size={16} />}
        aria-expanded={open}
        selected={open}
        onPress={onToggle}
      />
      {open && <Differences change={change} />}
    </>
  );
}

export function FineRow({ change: { ref, citation, title, before, after } }: { change: FineChange }) {
  const t = useStrings(strings);
  const language = useLanguage();
  const inWords = (liabilities: NonNullable<typeof after>) =>
    summaryOf({ liabilities }, language) || t.seeText;
  return (
    <Row
      strong
      title={after ? inWords(after) : t.noSanction}
      subtitle={
        <>
          {before ? (
            <Span color="bad">{`${t.was}: ${inWords(before)}`}</Span>
          ) : (
            <Span color="good">{t.newSanction}</Span>
          )}
          {`\n${citation} · ${title}`}
        </>
      }
      onPress={() => (after ? go('Fine', { part: ref }) : go('Reader', { id: parseRef(ref).id }))}
    />
  );
}

export function ActRow({ change: { id, shortName, before, after } }: { change: ActChange }) {
  const t = useStrings(strings);
  if (!after) return <Row title={shortName} subtitle={t.actLost} />;
  return (
    <Row title={shortName} subtitle={before ? t.actRedated : t.actAdded} onPress={() => go('Act', { id })} />
  );
}
