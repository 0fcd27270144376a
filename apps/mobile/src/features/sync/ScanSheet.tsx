import { readCode } from '@traffic-law/core/sync';
import { useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../i18n';
import { Scanner } from '../../platform/scanner';
import { Notice, Sheet, Stack } from '../../ui';
import { strings } from './strings';

export function ScanSheet({ onCode, onClose }: { onCode: (code: string) => void; onClose: () => void }) {
  const t = useStrings(strings);
  const [trouble, setTrouble] = useState<'noCamera' | 'otherQr' | null>(null);
  const found = useRef(false);
  const failed = useCallback(() => setTrouble('noCamera'), []);

  function seen(data: string) {
    const read = readCode(data);
    if ('fault' in read) return setTrouble('otherQr');
    if (!found.current) onCode(read.code);
    found.current = true;
  }

  return (
    <Sheet title={t.scan} onClose={onClose}>
      <Stack padded>
        {trouble !== 'noCamera' && (
          <View style={{ aspectRatio: 1 }}>
            <Scanner onCode={seen} onFailure={failed} />
          </View>
        )}
        {trouble && <Notice tone="warn" text={t[trouble]} />}
      </Stack>
    </Sheet>
  );
}
