import { usePremium } from '../../data/premium';
import { useStrings } from '../../i18n';
import { common } from '../../i18n/common';
import { go } from '../../navigation/go';
import { Icon, Row, Screen, Section, Stack, Text } from '../../ui';
import { AdBanner } from '../premium';
import { ShiftOutlook } from '../shifts';
import { strings } from './strings';

const GROUPS = [
  {
    id: 'duty',
    tools: [
      ['Shifts', 'calendar-outline'],
      ['Drafts', 'create-outline'],
      ['Vin', 'barcode-outline'],
      ['Calculator', 'calculator-outline'],
    ],
  },
  {
    id: 'road',
    tools: [
      ['Checklist', 'checkbox-outline'],
      ['Border', 'trail-sign-outline'],
      ['Cameras', 'speedometer-outline'],
    ],
  },
  { id: 'joining', tools: [['Standards', 'barbell-outline']] },
] as const;

export function ToolsScreen() {
  const t = useStrings(strings);
  const { tabs } = useStrings(common);
  const premium = usePremium();
  return (
    <Screen title={tabs.Tools} footer={<AdBanner />}>
      {premium && <ShiftOutlook />}
      <Row
        strong
        icon="medkit-outline"
        title={t.crash}
        subtitle={t.crashAbout}
        onPress={() => go('Memo', { id: 'after-crash' })}
      />
      {GROUPS.map(({ id, tools }) => (
        <Section key={id} title={t.groups[id]}>
          {tools.map(([name, icon]) => (
            <Row
              key={name}
              strong
              icon={icon}
              title={t.tools[name][0]}
              subtitle={t.tools[name][1]}
              value={premium ? undefined : <Icon name="lock-closed-outline" color="muted" size={16} />}
              onPress={() => go(name)}
            />
          ))}
        </Section>
      ))}
      {!premium && (
        <Stack padded>
          <Text variant="caption" color="muted">
            {t.premiumOnly}
          </Text>
        </Stack>
      )}
    </Screen>
  );
}
