import { questionKey, searchWordsOf, type Question } from '@traffic-law/core/exam';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../i18n';
import { openRef, previewRef, useCitation } from '../../../law';
import { go } from '../../../navigation/go';
import { Icon, space, Text, Touchable, type IconName } from '../../../ui';
import { strings } from './strings';

const SEARCH_LENGTH = 200;

function Link({
  icon,
  label,
  quiet,
  onPress,
}: {
  icon: IconName;
  label: string;
  quiet?: true;
  onPress: () => void;
}) {
  const color = quiet ? 'muted' : 'accent';
  return (
    <Touchable role="link" onPress={onPress} style={styles.link}>
      <Icon name={icon} color={color} size={18} />
      <Text variant={quiet ? 'caption' : 'body'} color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Why the answer is right, and the way to the law: its provision, or else its section and a search. */
export function Grounds({ question, reportable }: { question: Question; reportable?: true }) {
  const t = useStrings(strings);
  const citation = useCitation();
  const { explanation, ref, section } = question;
  const search = () => go('Search', { q: searchWordsOf(question, SEARCH_LENGTH) });
  const report = () => go('SignalForm', { reference: questionKey(question) });
  return (
    <View>
      {explanation ? <Text>{explanation}</Text> : null}
      {ref ? <Link icon="book-outline" label={citation(ref)} onPress={() => previewRef(ref)} /> : null}
      {!ref && section && (
        <Link
          icon="book-outline"
          label={`${t.roadRules}. ${section.label}`}
          onPress={() => openRef(section.opensAt)}
        />
      )}
      {!ref && <Link icon="search-outline" label={t.findLaw} onPress={search} />}
      {reportable && <Link quiet icon="flag-outline" label={t.report} onPress={report} />}
    </View>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  label: { minWidth: 0, textDecorationLine: 'underline' },
});
