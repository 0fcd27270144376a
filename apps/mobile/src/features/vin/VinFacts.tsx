import type { DecodedVin } from '@traffic-law/core/vin';
import { View } from 'react-native';
import { useLanguage, useStrings } from '../../i18n';
import { Notice, Row, Stack, Text } from '../../ui';
import { places } from './places';
import { strings } from './strings';

/** In its three standard parts, to be read against the plate. */
const grouped = (vin: string) => `${vin.slice(0, 3)} ${vin.slice(3, 9)} ${vin.slice(9)}`;

export function VinFacts({ decoded }: { decoded: DecodedVin }) {
  const t = useStrings(strings);
  const language = useLanguage();
  const { vin, make, makeCode, region, country, years, checkDigitValid } = decoded;
  const followsAmericanRules = checkDigitValid && region === 'North America';
  return (
    <View aria-live="polite">
      <Stack padded>
        <Stack gap="xs">
          <Text variant={make ? 'display' : 'title'}>{make ?? t.unknownMake}</Text>
          <Text variant="heading" color="muted" maxScale={2} selectable>
            {grouped(vin)}
          </Text>
        </Stack>
        {checkDigitValid ? (
          <Notice tone="good" title={t.valid} />
        ) : (
          <Notice title={t.invalid} text={t.invalidAbout} />
        )}
      </Stack>
      <Row
        title={t.year}
        subtitle={years.length > 0 && (followsAmericanRules ? t.yearRepeats : t.yearDoubtful)}
        value={years.join(t.or) || t.notEncoded}
      />
      <Row title={t.region} value={region ? places[region][language] : t.unknown} />
      <Row title={t.country} value={country ? places[country][language] : t.unknown} />
      <Row title={t.makeCode} value={makeCode} />
      <Stack padded>
        <Text variant="caption" color="muted">
          {t.limits}
        </Text>
      </Stack>
    </View>
  );
}
