import { StyleSheet } from 'react-native';
import { useStrings } from '../../i18n';
import { Inline, RADIUS, Row, space, Text, Touchable, useColors } from '../../ui';
import { strings } from './strings';

interface QuestionProps {
  text: string;
  answer: boolean | undefined;
  onAnswer: (answer: boolean) => void;
}

/** A question with its yes and no on the same line, so that all of them fit one screen. */
export function Question({ text, answer, onAnswer }: QuestionProps) {
  const t = useStrings(strings);
  const colors = useColors();
  const options = [true, false].map((option) => {
    const chosen = option === answer;
    return (
      <Touchable
        key={String(option)}
        role="radio"
        aria-checked={chosen}
        filled={chosen}
        onPress={() => onAnswer(option)}
        style={[styles.option, { borderColor: colors.outline }, chosen && { backgroundColor: colors.ink }]}
      >
        <Text color={chosen ? 'paper' : 'ink'}>{option ? t.yes : t.no}</Text>
      </Touchable>
    );
  });
  return (
    <Row
      title={text}
      value={
        <Inline role="radiogroup" aria-label={text}>
          {options}
        </Inline>
      }
    />
  );
}

const styles = StyleSheet.create({
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.s,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
});
