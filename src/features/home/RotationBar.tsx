import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getOtherRotationWeek } from '@/domain/rotation';
import { ROTATION_WEEKS, type RotationWeek } from '@/domain/schemas';
import { setRotationWeek } from '@/domain/timetable-edits';
import { useAppStore, useToday } from '@/store/hooks';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { TextButton } from '@/ui/TextButton';
import { useShowToast } from '@/ui/toast/ToastProvider';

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

  const options = ROTATION_WEEKS.map((letter) => ({
    value: letter,
    label: t(letter === currentWeek ? 'home.rotation.currentWeek' : 'common.rotationWeek', { letter }),
  }));
  return (
    <View style={styles.bar}>
      <View style={styles.selector}>
        <SegmentedControl
          accessibleName={t('home.rotation.selector')}
          options={options}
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
    justifyContent: 'space-between',
    columnGap: 16,
    paddingLeft: 12,
    paddingRight: 16,
    paddingBottom: 2,
  },
  selector: { flexGrow: 1, flexBasis: 160, maxWidth: 260 },
});
