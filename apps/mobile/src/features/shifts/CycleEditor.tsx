import { MAX_CYCLE_DAYS, type CycleKind } from '@traffic-law/core/shifts';
import { useStrings } from '../../i18n';
import { IconButton, Inline, Stack, Text } from '../../ui';
import { KindCell } from './KindCell';
import { strings } from './strings';

const FOLLOWING = { day: 'night', night: 'off', off: 'day' } as const;

interface CycleEditorProps {
  cycle: CycleKind[];
  error: string | null;
  onChange: (cycle: CycleKind[]) => void;
}

export function CycleEditor({ cycle, error, onChange }: CycleEditorProps) {
  const t = useStrings(strings);
  return (
    <Stack gap="xs">
      <Text variant="caption" color="muted">
        {t.cycle}
      </Text>
      <Inline style={{ gap: 0 }}>
        {cycle.map((kind, place) => (
          <KindCell
            key={place}
            kind={kind}
            number={place + 1}
            label={t.cycleDay(place + 1, t.kinds[kind])}
            onPress={() => onChange(cycle.map((other, at) => (at === place ? FOLLOWING[kind] : other)))}
          />
        ))}
        <IconButton
          icon="add-circle-outline"
          color="accent"
          label={t.addDay}
          disabled={cycle.length >= MAX_CYCLE_DAYS}
          onPress={() => onChange([...cycle, 'off'])}
        />
        <IconButton
          icon="backspace-outline"
          color="accent"
          label={t.removeDay}
          disabled={cycle.length <= 1}
          onPress={() => onChange(cycle.slice(0, -1))}
        />
      </Inline>
      <Text variant="caption" color={error ? 'bad' : 'muted'} role={error ? 'alert' : undefined}>
        {error ?? cycle.map((kind) => t.kinds[kind]).join(' · ')}
      </Text>
    </Stack>
  );
}
