import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getOtherRotationWeek } from '@/domain/schedule/rotation';
import { ROTATION_WEEKS, type RotationWeek } from '@/domain/timetable/schemas';
import { setRotationWeek } from '@/domain/timetable/timetable-edits';
import { useAppStore, useToday } from '@/store/hooks';
import { TextButton } from '@/ui/TextButton';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { useScaledWidth } from '@/ui/use-scaled-width';
import { WeekSelector } from '@/ui/WeekSelector';

/** The width, at the default text size, that the full labels and the correction need to share a line. */
const MIN_WIDTH_FOR_FULL_LABELS = 320;

type RotationBarProps = {
  timetableId: string;
  currentWeek: RotationWeek;
  shownWeek: RotationWeek;
  /** Receives null for the current week. */
  onShowWeek: (rotationWeek: RotationWeek | null) => void;
};

export function RotationBar({ timetableId, currentWeek, shownWeek, onShowWeek }: RotationBarProps): ReactElement {
  const { t } = useTranslation();
  const { applyEdit } = useAppStore();
  const showToast = useShowToast();
  const today = useToday();
  const isCompact = useScaledWidth() < MIN_WIDTH_FOR_FULL_LABELS;

  function setCurrentWeek(rotationWeek: RotationWeek): void {
    applyEdit((data) => setRotationWeek(data, timetableId, today, rotationWeek));
    onShowWeek(null);
  }

  function correctCurrentWeek(): void {
    const letter = getOtherRotationWeek(currentWeek);
    setCurrentWeek(letter);
    showToast({
      id: 'rotationWeek',
      message: t('home.rotation.corrected', { letter }),
      action: { label: t('common.undo'), onPress: () => setCurrentWeek(currentWeek) },
    });
  }

  return (
    <View style={styles.bar}>
      <View style={styles.selector}>
        <WeekSelector
          accessibleName={t('home.rotation.selector')}
          weeks={ROTATION_WEEKS}
          currentWeek={currentWeek}
          isCompact={isCompact}
          value={shownWeek}
          onChange={(letter) => onShowWeek(letter === currentWeek ? null : letter)}
        />
      </View>
      <TextButton
        size="small"
        label={t('home.rotation.correct', { letter: currentWeek })}
        onPress={correctCurrentWeek}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 10,
    paddingLeft: 12,
    paddingRight: 16,
    paddingBottom: 2,
  },
  selector: { flexGrow: 1, flexBasis: 168, maxWidth: 260 },
});
