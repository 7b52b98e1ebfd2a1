import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { normalizeLine, shortenText } from '@/domain/import/import-text';
import { CompactText } from '@/ui/Text';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';

const MAX_CELL_LENGTH = 16;
/** Gives an empty cell the height of a line. */
const NO_BREAK_SPACE = '\u00A0';

type TablePreviewProps = {
  accessibleName: string;
  /** The first text of each column is drawn as its heading. */
  columns: readonly string[][];
};

/** Cells drawn as in a spreadsheet. The table scrolls sideways when it is wider than the screen. */
export function TablePreview({ accessibleName, columns }: TablePreviewProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.frame, { borderColor: colors.line }]}>
      <ScrollView horizontal focusable role="group" aria-label={accessibleName} contentContainerStyle={styles.content}>
        {columns.map((cells, columnIndex) => (
          <View
            key={columnIndex}
            style={[styles.column, columnIndex > 0 && styles.innerColumn, { borderColor: colors.line }]}
          >
            {cells.map((text, rowIndex) => (
              <View
                key={rowIndex}
                style={[
                  styles.cell,
                  rowIndex === 0
                    ? { backgroundColor: colors.surface }
                    : [styles.innerCell, { borderColor: colors.line }],
                ]}
              >
                <CompactText variant="caption" color={rowIndex === 0 ? 'textSecondary' : 'text'} numberOfLines={1}>
                  {shortenText(normalizeLine(text), MAX_CELL_LENGTH) || NO_BREAK_SPACE}
                </CompactText>
              </View>
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderRadius: RADII.block, overflow: 'hidden' },
  content: { flexGrow: 1 },
  column: { flexGrow: 1 },
  innerColumn: { borderLeftWidth: 1 },
  cell: { paddingVertical: 7, paddingHorizontal: 10 },
  innerCell: { borderTopWidth: 1 },
});
