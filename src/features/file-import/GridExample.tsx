import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/ui/use-localizer';

import { TablePreview } from './questions/TablePreview';

/** An example of a layout that the import reads. */
export function GridExample(): ReactElement {
  const { t } = useTranslation();
  const { formatWeekday } = useLocalizer();
  const firstSubject = t('spreadsheetImport.example.firstSubject');
  const secondSubject = t('spreadsheetImport.example.secondSubject');
  const columns = [
    ['', '9:00–9:50', '10:00–10:50'],
    [formatWeekday(1, 'short'), firstSubject, secondSubject],
    [formatWeekday(2, 'short'), secondSubject, firstSubject],
  ];
  return (
    <View style={styles.example}>
      <TablePreview accessibleName={t('spreadsheetImport.example.description')} columns={columns} />
    </View>
  );
}

const styles = StyleSheet.create({
  example: { marginBottom: 16 },
});
