import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CompactText } from '@/ui/Text';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';
import { useLocalizer } from '@/ui/use-localizer';

/** An example of the layout that the import expects. */
export function GridExample(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatWeekday } = useLocalizer();
  const subjects = [t('gridImport.example.firstSubject'), t('gridImport.example.secondSubject')];
  const rows = [
    ['', formatWeekday(1, 'short'), formatWeekday(2, 'short')],
    ['9:00–9:50', ...subjects],
    ['10:00–10:50', ...[...subjects].reverse()],
  ];
  return (
    <View
      accessible
      role="img"
      aria-label={t('gridImport.example.description')}
      style={[styles.table, { borderColor: colors.line }]}
    >
      {rows.map((cells, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {cells.map((text, columnIndex) => {
            const isHeading = rowIndex === 0 || columnIndex === 0;
            return (
              <View
                key={columnIndex}
                style={[
                  styles.cell,
                  columnIndex === 0 && styles.timeCell,
                  { borderColor: colors.line },
                  isHeading && { backgroundColor: colors.surface },
                ]}
              >
                <CompactText variant="caption" color={isHeading ? 'textSecondary' : 'text'} numberOfLines={1}>
                  {text}
                </CompactText>
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { marginBottom: 16, borderWidth: 1, borderRadius: RADII.block, overflow: 'hidden' },
  row: { flexDirection: 'row', marginTop: -1, marginLeft: -1 },
  cell: { flex: 2, alignItems: 'center', paddingVertical: 7, borderTopWidth: 1, borderLeftWidth: 1 },
  timeCell: { flex: 3 },
});
