import { yearlySaving } from '@traffic-law/core/entitlement';
import { View } from 'react-native';
import { useStrings } from '../../../i18n';
import type { Offer } from '../../../platform/billing.types';
import { Icon, Row } from '../../../ui';
import { strings } from './strings';

interface PlanPickerProps {
  offers: readonly Offer[];
  chosen: Offer;
  onChoose: (offer: Offer) => void;
}

export function PlanPicker({ offers, chosen, onChoose }: PlanPickerProps) {
  const t = useStrings(strings);
  const monthly = offers.find(({ plan }) => plan === 'monthly');
  return (
    <View role="radiogroup" aria-label={t.plan}>
      {offers.map((offer) => {
        const selected = offer === chosen;
        const saving = offer.plan === 'yearly' && monthly ? yearlySaving(monthly.amount, offer.amount) : 0;
        return (
          <Row
            key={offer.plan}
            role="radio"
            aria-checked={selected}
            selected={selected}
            strong
            leading={
              <Icon
                name={selected ? 'radio-button-on' : 'radio-button-off'}
                color={selected ? 'accent' : 'muted'}
              />
            }
            title={t.plans[offer.plan]}
            subtitle={saving > 0 && t.saving(saving)}
            value={t.pricePer(offer)}
            onPress={() => onChoose(offer)}
          />
        );
      })}
    </View>
  );
}
