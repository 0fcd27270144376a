import { useState } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useStrings } from '../../i18n';
import { Button, copyText, Notice, Section, Stack, Text } from '../../ui';
import { strings } from './strings';

/** Two lines of four groups, which is easier to copy by hand. */
const inTwoLines = (code: string) => `${code.slice(0, 19)}\n${code.slice(20)}`;

export function CodeSection({ code, shownAtFirst }: { code: string; shownAtFirst: boolean }) {
  const t = useStrings(strings);
  const [shown, setShown] = useState(shownAtFirst);
  return (
    <Section title={t.yourCode}>
      <Stack padded>
        <Text>{t.codeTip}</Text>
        {shown && (
          <>
            {/* The bare code and not a link, which a camera app would open. Black on white in either theme. */}
            <View accessible role="img" aria-label={t.qr} style={{ alignSelf: 'center' }}>
              <QRCode value={code} size={200} quietZone={28} />
            </View>
            <Text testID="sync-code" variant="title" scale={0.85} center selectable>
              {inTwoLines(code)}
            </Text>
            <Notice tone="warn" title={t.keepCode} text={t.keepCodeTip} />
            <Button icon="copy-outline" label={t.copyCode} onPress={() => void copyText(code)} />
          </>
        )}
        <Button
          icon={shown ? 'eye-off-outline' : 'qr-code-outline'}
          label={shown ? t.hideCode : t.showCode}
          onPress={() => setShown(!shown)}
        />
      </Stack>
    </Section>
  );
}
