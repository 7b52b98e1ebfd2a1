import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schedule } from '@/domain/schedule/types';
import { getActiveTimetable } from '@/domain/timetable/app-data';
import { type CellChange, planCellTap } from '@/domain/timetable/quick-fill/cell-tap';
import { hasRotationDays } from '@/domain/timetable/quick-fill/columns';
import { applyChange, findLostDetails, type LostDetails } from '@/domain/timetable/quick-fill/session-change';
import type { Slot } from '@/domain/timetable/quick-fill/slots';
import {
  findMergeTarget,
  getPresetLabel,
  type PresetEdit,
  savePresetEdit,
} from '@/domain/timetable/quick-fill/subject-presets';
import { useAppStore, useToday } from '@/store/hooks';
import { Screen } from '@/ui/screen/Screen';

import { AddSubjectsSheet } from './AddSubjectsSheet';
import { EditSubjectSheet } from './EditSubjectSheet';
import { QuickFillHeader } from './QuickFillHeader';
import { QuickFillPages } from './QuickFillPages';
import { RemoveClassDialog } from './RemoveClassDialog';
import { SubjectBar } from './SubjectBar';
import { UnusedSubjectsGuard } from './UnusedSubjectsGuard';
import { useEditHistory } from './use-edit-history';
import { useSubjectPresets } from './use-subject-presets';

export function QuickFillScreen(): ReactElement {
  const { t } = useTranslation();
  const { state } = useAppStore();
  const today = useToday();
  const getSchedule = (): Schedule => getActiveTimetable(state.getState().data).schedule;
  // Quick fill changes neither the periods nor the rotation, so only the cells need to follow the store.
  const [initialSchedule] = useState(getSchedule);
  const { presets, typedPresets, selectedPreset, selectPreset, addPreset, editPreset } =
    useSubjectPresets(initialSchedule);
  const { historyStore, commitEdit, undoLastEdit } = useEditHistory();
  const [pageIndex, setPageIndex] = useState(hasRotationDays(initialSchedule) ? 0 : null);
  const [showsWeekend, setShowsWeekend] = useState(false);
  const [pendingTap, setPendingTap] = useState<{ change: CellChange; details: LostDetails } | null>(null);
  const [openSheet, setOpenSheet] = useState<'add' | 'edit' | null>(presets.length === 0 ? 'add' : null);
  const closeSheet = (): void => setOpenSheet(null);

  function commitTap(change: CellChange): void {
    const { outcome, removed } = change;
    const message = outcome === 'filled' ? null : t(`quickFill.${outcome}`, { subject: removed[0]?.subject ?? '' });
    commitEdit((schedule) => applyChange(schedule, change), { message });
  }

  function handleCellPress(slot: Slot): void {
    if (!selectedPreset) return setOpenSheet('add');
    const change = planCellTap(getSchedule(), slot, selectedPreset, today);
    const details = findLostDetails(change, presets);
    if (details) setPendingTap({ change, details });
    else commitTap(change);
  }

  function resolvePendingTap(isConfirmed: boolean): void {
    if (pendingTap && isConfirmed) commitTap(pendingTap.change);
    setPendingTap(null);
  }

  function handlePresetEdit(edit: PresetEdit): void {
    const outcome = findMergeTarget(presets, edit) ? 'merged' : 'edited';
    const message = t(`quickFill.${outcome}`, { subject: edit.edited.subject });
    const revertPresets = editPreset(edit);
    if (!commitEdit((schedule) => savePresetEdit(schedule, edit), { message, onUndo: revertPresets })) revertPresets();
  }

  return (
    <>
      <Screen
        header={
          <QuickFillHeader
            subjectLabel={selectedPreset && getPresetLabel(selectedPreset, presets)}
            historyStore={historyStore}
            onUndo={undoLastEdit}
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
            onToggleWeekend={pageIndex === null ? () => setShowsWeekend(!showsWeekend) : undefined}
          />
        }
      >
        <QuickFillPages
          schedule={initialSchedule}
          presets={presets}
          pageIndex={pageIndex}
          showsWeekend={showsWeekend}
          selectedPreset={selectedPreset}
          onChangePage={setPageIndex}
          onPressCell={handleCellPress}
        />
      </Screen>
      {openSheet === 'add' && (
        <AddSubjectsSheet presets={presets} onAdd={addPreset} onSelect={selectPreset} onClose={closeSheet} />
      )}
      {openSheet === 'edit' && selectedPreset && (
        <EditSubjectSheet preset={selectedPreset} presets={presets} onSave={handlePresetEdit} onClose={closeSheet} />
      )}
      {pendingTap && <RemoveClassDialog details={pendingTap.details} onResolve={resolvePendingTap} />}
      <UnusedSubjectsGuard presets={presets} typedPresets={typedPresets} />
    </>
  );
}
