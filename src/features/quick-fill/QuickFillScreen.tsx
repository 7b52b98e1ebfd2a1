import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WeeklySlot } from '@/domain/schedule/overlap';
import { getRotationWeek } from '@/domain/schedule/rotation';
import { getPresetLabel, type PresetEdit } from '@/domain/timetable/quick-fill/subject-presets';
import { useActiveSchedule, useToday } from '@/store/hooks';
import { DiscardGuard } from '@/ui/DiscardGuard';
import { Screen } from '@/ui/screen/Screen';
import { MAX_CONTENT_WIDTH } from '@/ui/theme/tokens';
import { WEEKS_WITH_EVERY_WEEK, WeekSelector } from '@/ui/WeekSelector';

import { AddSubjectsSheet } from './AddSubjectsSheet';
import { EditSubjectSheet } from './EditSubjectSheet';
import { RemoveClassDialog, UnusedSubjectsDialog } from './QuickFillDialogs';
import { QuickFillGrid } from './QuickFillGrid';
import { QuickFillHeader } from './QuickFillHeader';
import { SubjectBar } from './SubjectBar';
import { useCellEdits } from './use-cell-edits';
import { useSubjectPresets } from './use-subject-presets';

export function QuickFillScreen(): ReactElement {
  const { t } = useTranslation();
  const schedule = useActiveSchedule();
  const today = useToday();
  const { presets, unusedPresets, selectedPreset, selectPreset, addPreset, editPreset } = useSubjectPresets(
    schedule.sessions,
  );
  const { tapCell, ...edits } = useCellEdits(schedule.timetable.id, presets);
  const [rotationWeek, setRotationWeek] = useState(() => getRotationWeek(schedule, today));
  const [showsWeekend, setShowsWeekend] = useState(false);
  const [openSheet, setOpenSheet] = useState<'add' | 'edit' | null>(presets.length === 0 ? 'add' : null);
  const closeSheet = (): void => setOpenSheet(null);

  const handleCellPress = useCallback(
    (slot: WeeklySlot) => (selectedPreset ? tapCell(slot, selectedPreset) : setOpenSheet('add')),
    [selectedPreset, tapCell],
  );

  function handlePresetEdit(edit: PresetEdit): void {
    edits.editSessions(edit);
    editPreset(edit);
  }

  return (
    <>
      <Screen
        header={
          <QuickFillHeader
            subjectLabel={selectedPreset && getPresetLabel(selectedPreset, presets)}
            recentChange={edits.recentChange}
            canUndo={edits.canUndo}
            onUndo={edits.undoLastChange}
          />
        }
        footer={
          <SubjectBar
            presets={presets}
            selectedPreset={selectedPreset}
            showsWeekend={showsWeekend}
            onSelect={selectPreset}
            onAdd={() => setOpenSheet('add')}
            onEdit={() => setOpenSheet('edit')}
            onToggleWeekend={() => setShowsWeekend(!showsWeekend)}
          />
        }
      >
        {schedule.weekRotation && (
          <View style={styles.weekSelector}>
            <WeekSelector
              accessibleName={t('quickFill.weekSelector')}
              weeks={WEEKS_WITH_EVERY_WEEK}
              value={rotationWeek}
              onChange={setRotationWeek}
            />
          </View>
        )}
        <QuickFillGrid
          schedule={schedule}
          rotationWeek={rotationWeek}
          showsWeekend={showsWeekend}
          selectedPreset={selectedPreset}
          onPressCell={handleCellPress}
        />
      </Screen>
      {openSheet === 'add' && (
        <AddSubjectsSheet presets={presets} onAdd={addPreset} onSelect={selectPreset} onClose={closeSheet} />
      )}
      {openSheet === 'edit' && selectedPreset && (
        <EditSubjectSheet preset={selectedPreset} onSave={handlePresetEdit} onClose={closeSheet} />
      )}
      {edits.pendingTap && <RemoveClassDialog session={edits.pendingTap.session} onResolve={edits.resolvePendingTap} />}
      <DiscardGuard
        hasUnsavedChanges={unusedPresets.length > 0}
        renderDialog={(handlers) => (
          <UnusedSubjectsDialog labels={unusedPresets.map((preset) => getPresetLabel(preset, presets))} {...handlers} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  weekSelector: { maxWidth: MAX_CONTENT_WIDTH, paddingHorizontal: 12, paddingVertical: 2 },
});
