// Each edit receives the current data and random parameters, and calls the domain functions that its screen calls.
import { buildSchedule, buildSessionDraft } from '@test/support/builders';

import { decodeBackup, encodeBackup } from '@/domain/formats/backup/backup-file';
import { restoreBackup } from '@/domain/formats/backup/restore';
import { decodeShareLink } from '@/domain/formats/link/decode-share-link';
import { encodeShareLink } from '@/domain/formats/link/encode-share-link';
import { replaceTimetable, undoReplacement } from '@/domain/import/replace-timetable';
import { addImportedTimetable, addOwnTimetable } from '@/domain/import/save-draft';
import { addDays, getLocalDate } from '@/domain/time/date';
import { createEmptyDraft } from '@/domain/timetable/app-data';
import { addDaysOff } from '@/domain/timetable/days-off';
import { savePeriods } from '@/domain/timetable/periods/period-edits';
import { changePattern, createSetup } from '@/domain/timetable/periods/period-setup';
import { saveRotation } from '@/domain/timetable/periods/rotation-edits';
import { planCellTap } from '@/domain/timetable/quick-fill/cell-tap';
import { applyChange } from '@/domain/timetable/quick-fill/session-change';
import { deleteSession, restoreSession } from '@/domain/timetable/session-deletion';
import { addSessions, updateSession } from '@/domain/timetable/session-edits';
import { setTimetableReminded, updateSettings } from '@/domain/timetable/settings-edits';
import { deleteTimetable, restoreTimetable } from '@/domain/timetable/timetable-edits';
import { setVacation } from '@/domain/timetable/vacation';

/** Returns the arguments of an edit. `index` selects among the stored items and the possible values. */
export function createEditContext(data, now, index) {
  const timetableId = data.settings.activeTimetableId;
  const schedule = buildSchedule(data, timetableId);
  const rotationWeek = schedule.weekRotation ? ['A', 'B', null][index % 3] : null;
  // Few distinct slots, so that many edits collide.
  const slot = { weekday: 1 + (index % 2), startMin: 540 + 30 * (index % 5), durationMin: 50, rotationWeek };
  const draft = buildSessionDraft({ ...slot, subject: `Subject ${index}` });
  const session = schedule.sessions[index % schedule.sessions.length];
  return { data, now, today: getLocalDate(now), index, timetableId, schedule, slot, draft, session };
}

function receiveLink({ draft }) {
  const sentDraft = { ...createEmptyDraft('Shared'), sessions: [{ ...draft, rotationWeek: null }] };
  return decodeShareLink(encodeShareLink(sentDraft, 'weekglass://import').value).value;
}

/** `apply` and `undo` return data or a `Result`. Only an edit with `canRemove` may remove a class or a timetable. */
export const USER_EDITS = {
  addClass: { apply: ({ data, timetableId, draft }) => addSessions(data, timetableId, [draft]) },
  editClass: { apply: ({ data, session, draft }) => updateSession(data, session?.id, draft, 'subject') },
  deleteClass: {
    canRemove: true,
    apply: ({ data, session, now }) => deleteSession(data, session?.id, now),
    undo: (data, { session }) => restoreSession(data, session?.id),
  },
  tapQuickFillCell: {
    canRemove: true,
    apply: ({ data, schedule, slot, draft }) => applyChange(data, planCellTap(schedule, slot, draft)),
  },
  movePeriods: {
    apply: ({ data, schedule, timetableId, slot }) =>
      savePeriods(
        data,
        timetableId,
        changePattern(createSetup(schedule.timetable.periods), { startMin: slot.startMin }).periods,
      ),
  },
  toggleRotation: {
    canRemove: true,
    apply: ({ data, schedule, timetableId, today }) =>
      saveRotation(
        data,
        timetableId,
        { isEnabled: !schedule.weekRotation, currentWeek: 'B', pausesOverBreaks: true, keptWeek: 'A' },
        today,
      ),
  },
  importSeparate: {
    apply: (context) => addImportedTimetable(context.data, receiveLink(context), 'Child', context.now),
  },
  importAsOwn: { apply: (context) => addOwnTimetable(context.data, receiveLink(context), true, context.now) },
  importReplacement: {
    canRemove: true,
    apply: (context) => replaceTimetable(context.data, context.timetableId, receiveLink(context)),
    undo: (data, context) => undoReplacement(data, context.data, context.timetableId),
  },
  deleteTimetable: {
    canRemove: true,
    apply: ({ data, timetableId }) => deleteTimetable(data, timetableId),
    undo: (data, context) => restoreTimetable(data, context.data, context.timetableId),
  },
  switchTimetable: {
    apply: ({ data, index }) =>
      updateSettings(data, { activeTimetableId: data.timetables[index % data.timetables.length].id }),
  },
  setReminded: { apply: ({ data, timetableId, index }) => setTimetableReminded(data, timetableId, index % 3 > 0) },
  startVacation: {
    apply: ({ data, timetableId, today, index }) => setVacation(data, timetableId, today, addDays(today, index)),
  },
  addDaysOff: {
    apply: ({ data, timetableId, today, index }) =>
      addDaysOff(data, timetableId, { startDate: addDays(today, index), endDate: addDays(today, index + 3) }),
  },
  backUpAndRestore: {
    apply: ({ data, now, today }) => restoreBackup(data, decodeBackup(encodeBackup(data, now).value).value.data, today),
  },
};
