import { vinInBarcode } from '@traffic-law/core/vin';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n';
import { Scanner } from '../../platform/scanner';
import { Notice, RADIUS, Sheet, Stack, Text, useColors } from '../../ui';
import { strings } from './strings';

export function ScanSheet({ onVin, onClose }: { onVin: (vin: string) => void; onClose: () => void }) {
  const t = useStrings(strings);
  const colors = useColors();
  const [status, setStatus] = useState<'aim' | 'notVin' | 'noCamera'>('aim');

  function read(data: string) {
    const vin = vinInBarcode(data);
    if (!vin) return setStatus('notVin');
    onVin(vin);
    onClose();
  }

  return (
    <Sheet title={t.scanTitle} onClose={onClose}>
      {status === 'noCamera' ? (
        <Stack padded>
          <Notice tone="warn" text={t.noCamera} />
        </Stack>
      ) : (
        <Stack padded>
          <View style={[styles.picture, { backgroundColor: colors.inset }]}>
            <Scanner onCode={read} onFailure={() => setStatus('noCamera')} />
          </View>
          <Text aria-live="polite">{t[status]}</Text>
        </Stack>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 4 / 3, borderRadius: RADIUS, overflow: 'hidden' },
});
