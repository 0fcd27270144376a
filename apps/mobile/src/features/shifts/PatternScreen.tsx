import { useStrings } from '../../i18n';
import { goBack } from '../../navigation/go';
import { Screen } from '../../ui';
import { PatternEditor } from './PatternEditor';
import { strings } from './strings';
import { WithRota } from './WithRota';

export function PatternScreen() {
  const t = useStrings(strings);
  return (
    <Screen title={t.changePattern}>
      <WithRota>{(rota) => <PatternEditor rota={rota} onDone={goBack} />}</WithRota>
    </Screen>
  );
}
