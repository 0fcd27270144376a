import { useStrings } from '../../i18n';
import { Choice, Notice, Text } from '../../ui';
import { strings } from './strings';
import type { Whereabouts } from './useWhereabouts';

export function OrderChoice({ position, failure, locating, find, forget }: Whereabouts) {
  const t = useStrings(strings);
  const nearest = locating || position !== null;
  const options = [
    { value: false, label: t.byRoad },
    { value: true, label: t.nearest },
  ];
  return (
    <>
      <Choice
        label={t.order}
        options={options}
        value={nearest}
        onChange={(wanted) => (wanted ? find() : forget())}
      />
      {failure && <Notice text={t[failure]} />}
      {nearest && (
        <Text variant="caption" color="muted" role="status">
          {locating ? t.locating : t.located}
        </Text>
      )}
    </>
  );
}
