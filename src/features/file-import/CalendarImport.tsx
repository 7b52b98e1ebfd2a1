import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '@/navigation/routes';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Text } from '@/ui/Text';
import { RADII } from '@/ui/theme/tokens';
import { useColors } from '@/ui/theme/use-colors';

import { CalendarFailure } from './CalendarFailure';
import { CalendarZoneStep } from './CalendarZoneStep';
import { useCalendarImport } from './use-calendar-import';

type CalendarImportProps = { fileName: string | null; text: string };

export function CalendarImport({ fileName, text }: CalendarImportProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useAppNavigation();
  const { state, chooseZone } = useCalendarImport(fileName, text);
  if (state.status === 'failed') return <CalendarFailure error={state.error} />;
  if (state.status === 'choosingZone') return <CalendarZoneStep {...state.zoneDifference} onChoose={chooseZone} />;

  const { percent } = state;
  return (
    <EmptyState icon={CalendarSearch} title={t('fileImport.reading')} message={fileName ?? ''}>
      <View
        accessible
        role="progressbar"
        aria-label={t('fileImport.reading')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <View style={[styles.bar, { backgroundColor: colors.line }]}>
          <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
        </View>
        <Text variant="captionBold" color="textSecondary" align="center" style={styles.percent}>
          {t('fileImport.percent', { percent })}
        </Text>
      </View>
      <Button variant="text" label={t('common.cancel')} onPress={navigation.goBack} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 10 },
  bar: { height: 8, borderRadius: RADII.pill },
  percent: { fontVariant: ['tabular-nums'] },
});
