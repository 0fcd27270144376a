import { readerScaleSetting } from '../../data/settings';
import { useStrings } from '../../i18n';
import { Choice, Sheet, Stack, Text } from '../../ui';
import { strings } from './strings';

const SCALES = [0.9, 1, 1.15, 1.35, 1.6].map((value) => ({ value, label: `${Math.round(value * 100)}%` }));

export function TextSizeSheet({ onClose }: { onClose: () => void }) {
  const t = useStrings(strings);
  const scale = readerScaleSetting.use();
  return (
    <Sheet title={t.textSize} onClose={onClose}>
      <Stack padded>
        <Text variant="law" scale={scale}>
          {t.sizeSample}
        </Text>
        <Choice label={t.textSize} options={SCALES} value={scale} onChange={readerScaleSetting.set} />
      </Stack>
    </Sheet>
  );
}
