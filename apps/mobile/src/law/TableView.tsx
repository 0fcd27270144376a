import { ScrollView, StyleSheet, View } from 'react-native';
import { space, Text, useLook } from '../ui';
import { MarkedText, type Mark } from './MarkedText';

const CELL_WIDTH = { least: 56, most: 260, perLetter: 8.5 };

interface Cell {
  text: string;
  start: number;
}

function cellsOf(text: string): Cell[][] {
  let offset = 0;
  return text.split('\n').map((row) =>
    row.split('\t').map((cell) => {
      const start = offset;
      offset += cell.length + 1;
      return { text: cell, start };
    }),
  );
}

/** A table scrolls sideways by itself, so that its columns stay readable on a phone. */
export function TableView({
  text,
  marks = [],
  scale,
}: {
  text: string;
  marks?: readonly Mark[];
  scale: number;
}) {
  const { colors, fontScale } = useLook();
  const rows = cellsOf(text);
  const widths: number[] = [];
  for (const row of rows) {
    row.forEach((cell, column) => {
      const wanted = Math.min(CELL_WIDTH.most, cell.text.length * CELL_WIDTH.perLetter + 2 * space.s);
      widths[column] = Math.max(widths[column] ?? CELL_WIDTH.least, wanted);
    });
  }
  return (
    <ScrollView horizontal tabIndex={0}>
      <View role="table" style={[styles.table, { borderColor: colors.outline }]}>
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} role="row" style={styles.row}>
            {row.map((cell, column) => {
              // A row with fewer cells had merged ones: its last takes the rest of the width.
              const spanned =
                column === row.length - 1 ? widths.slice(column) : widths.slice(column, column + 1);
              const width = spanned.reduce((sum, each) => sum + each, 0) * fontScale * scale;
              const inCell = marks.map((mark) => ({
                ...mark,
                start: mark.start - cell.start,
                end: mark.end - cell.start,
              }));
              return (
                <View key={column} role="cell" style={[styles.cell, { width, borderColor: colors.outline }]}>
                  <Text variant="caption" scale={scale}>
                    <MarkedText text={cell.text} marks={inCell} />
                  </Text>
                </View>
              );
            })}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  table: { borderTopWidth: 1, borderLeftWidth: 1 },
  row: { flexDirection: 'row' },
  cell: { padding: space.s, borderRightWidth: 1, borderBottomWidth: 1 },
});
