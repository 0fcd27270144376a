import type { Act, Provision } from '@traffic-law/pack/law';
import { useState } from 'react';
import { Linking } from 'react-native';
import { useStrings } from '../../i18n';
import { BlockView } from '../../law';
import { go } from '../../navigation/go';
import { Icon, Row, Section, Stack, Text } from '../../ui';
import { FabulaRows } from '../fabulas';
import { RelatedOffences } from '../fines';
import { strings } from './strings';

/** What follows a provision's text: where it leads, its history and its source. */
export function Afterword({ provision, act }: { provision: Provision; act: Act }) {
  const t = useStrings(strings);
  const [historyOpen, setHistoryOpen] = useState(false);
  const history = provision.blocks.filter(({ kind }) => kind === 'history');
  return (
    <>
      <RelatedOffences target={provision.id} />
      <FabulaRows part={provision.id} />
      <Section title={t.about}>
        {history.length > 0 && (
          <Row
            icon="time-outline"
            title={t.history(history.length)}
            aria-expanded={historyOpen}
            value={<Icon name={historyOpen ? 'remove' : 'add'} color="accent" size={20} />}
            onPress={() => setHistoryOpen(!historyOpen)}
          />
        )}
        {historyOpen && (
          <Stack padded gap="s">
            {history.map((block, index) => (
              <BlockView key={index} block={block} />
            ))}
          </Stack>
        )}
        <Row
          role="link"
          icon="open-outline"
          title={t.officialPage}
          subtitle={act.title}
          onPress={() => void Linking.openURL(act.sourceUrl)}
        />
        <Row
          icon="flag-outline"
          title={t.report}
          onPress={() => go('SignalForm', { reference: provision.id })}
        />
      </Section>
      {provision.blocks.some(({ derived, part }) => derived && part !== '1') && (
        <Stack padded>
          <Text variant="caption" color="muted">
            {t.derivedParts}
          </Text>
        </Stack>
      )}
    </>
  );
}
