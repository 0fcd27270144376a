import type { Sex } from '@traffic-law/core/fabula';
import { useStrings } from '../../i18n';
import { Choice } from '../../ui';
import { strings } from './strings';

const SEXES = ['male', 'female'] as const;

/** Picks a fabula's masculine or feminine forms. */
export function SexChoice(props: { value: Sex; onChange: (sex: Sex) => void }) {
  const t = useStrings(strings);
  return (
    <Choice label={t.sex} options={SEXES.map((value) => ({ value, label: t.sexes[value] }))} {...props} />
  );
}
