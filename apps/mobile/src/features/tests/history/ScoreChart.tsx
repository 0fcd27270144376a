import { hasPassed, scoreOf, type Exam } from '@traffic-law/core/exam';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../i18n';
import { layout, Section, space, Text, useColors } from '../../../ui';
import { shared } from '../strings';
import { strings } from './strings';

export const CHART_LENGTH = 12;
const HEIGHT = 112;

/** A bar for each of the latest exams, oldest first. Formats differ, so each has its own scale and pass mark. */
export function ScoreChart({ exams }: { exams: readonly Exam[] }) {
  const t = useStrings(strings);
  const s = useStrings(shared);
  const colors = useColors();
  const inOrder = [...exams].reverse();
  const described = inOrder.map((exam) => s.of(scoreOf(exam), exam.answers.length)).join(', ');
  return (
    <Section title={t.scores} aside={t.passMark}>
      <View
        accessible
        role="img"
        aria-label={`${t.scores}: ${described}`}
        style={[layout.padded, styles.chart]}
      >
        {inOrder.map((exam) => {
          const heightOf = (score: number) => (score / exam.answers.length) * HEIGHT;
          const color = hasPassed(exam) ? 'good' : 'outline';
          return (
            <View key={exam.id} style={styles.column}>
              <View style={[styles.plot, { borderColor: colors.rule }]}>
                <View
                  style={[styles.bar, { height: heightOf(scoreOf(exam)), backgroundColor: colors[color] }]}
                />
                <View
                  style={[styles.mark, { bottom: heightOf(exam.passMark), backgroundColor: colors.ink }]}
                />
              </View>
              <Text variant="caption" color={hasPassed(exam) ? 'good' : 'muted'} maxScale={1.2} center>
                {scoreOf(exam)}
              </Text>
            </View>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, gap: space.xs },
  plot: { height: HEIGHT + 1, justifyContent: 'flex-end', borderBottomWidth: 1 },
  bar: { alignSelf: 'center', width: '64%', maxWidth: 40 },
  mark: { position: 'absolute', left: 0, right: 0, height: 1 },
});
