// Each edit receives the current data and random parameters, and calls the domain functions that its screen calls.
import { buildDaysOff, buildSession, buildSessionDraft } from '@test/support/builders';
import { buildLink } from '@test/support/links';

import { decodeBackup, encodeBackup } from '@/domain/formats/backup/backup-file';
import { restoreBackup } from '@/domain/formats/backup/restore';
import { decodeShareLink } from '@/domain/formats/link/decode-share-link';
import { addImportedTimetable, addOwnTimetable } from '@/domain/import/save-draft';
import { applyUpdate, planUpdate, undoUpdate } from '@/domain/import/update/update-plan';
import { applyReminderChoice } from '@/domain/reminders/reminder-settings';
import { addDays, getLocalDate } from '@/domain/time/date';
import { createEmptyDraft, getActiveTimetable, getTimetable } from '@/domain/timetable/app-data';
import { updateDayOverride } from '@/domain/timetable/day-edits';
import { addDaysOff } from '@/domain/timetable/days-off';
import { startTimetable } from '@/domain/timetable/new-timetable';
import { updateOverride } from '@/domain/timetable/occurrence-edits';
import { savePeriods } from '@/domain/timetable/periods/period-edits';
import { changePattern } from '@/domain/timetable/periods/period-setup';
import { createPeriodsDraft, getUsualSetup, updateBellDraft } from '@/domain/timetable/periods/periods-draft';
import { planCellTap } from '@/domain/timetable/quick-fill/cell-tap';
import { applyChange } from '@/domain/timetable/quick-fill/session-change';
import { revertEdit } from '@/domain/timetable/revert-edit';
import { DEFAULT_CONVERSION_OPTIONS } from '@/domain/timetable/rotation-conversion';
import { changeRotation } from '@/domain/timetable/rotation-edits';
import { updateSchedule } from '@/domain/timetable/schedule-edits';
import { deleteSession, restoreSession } from '@/domain/timetable/session-deletion';
import { addSessions, updateSession } from '@/domain/timetable/session-edits';
import { activateTimetable } from '@/domain/timetable/settings-edits';
import { deleteTimetable, restoreTimetable } from '@/domain/timetable/timetable-edits';
import { setVacation } from '@/domain/timetable/vacation';

/** Returns the arguments of an edit. `index` selects among the stored items and the possible values. */
export function createEditContext(data, now, index) {
  const timetable = getActiveTimetable(data);
  const { id: timetableId, schedule } = timetable;
  const rotationIndexes = schedule.rotation?.unit === 'week' ? [[0], [1], null][index % 3] : null;
  // Few distinct slots, so that many edits collide.
  const fields = { subject: `Subject ${index}`, weekday: 1 + (index % 2), startMin: 540 + 30 * (index % 5) };
  const draft = buildSessionDraft({ ...fields, rotationIndexes });
  const receivedDraft = decodeShareLink(buildLink({ name: 'Shared', sessions: [buildSession(fields)] })).value;
  const sessionId = schedule.sessions[index % schedule.sessions.length]?.id;
  const today = getLocalDate(now);
  return {
    data,
    now,
    today,
    date: addDays(today, 1 + index),
    index,
    timetable,
    timetableId,
    draft,
    receivedDraft,
    sessionId,
  };
}

function createScheduleEdit(editSchedule, traits = {}) {
  return {
    ...traits,
    apply: (context) =>
      updateSchedule(context.data, context.timetableId, (schedule) => editSchedule(schedule, context)),
    undo: (data, { timetable, timetableId }, editedData) =>
      updateSchedule(data, timetableId, (current) =>
        revertEdit({ before: timetable.schedule, after: getTimetable(editedData, timetableId).schedule, current }),
      ),
  };
}

function movePeriods(schedule, { index }) {
  const draft = createPeriodsDraft(schedule);
  const setup = changePattern(getUsualSetup(draft), { startMin: 480 + 5 * index, periodCount: 1 + (index % 4) });
  return savePeriods(schedule, {
    draft: updateBellDraft(draft, draft.bellDrafts[0].id, { setup }),
    original: schedule,
    orphanPolicy: 'delete',
  });
}

function tapQuickFillCell(schedule, { draft, today }) {
  if (schedule.bellSchedules.length === 0) return schedule;
  return applyChange(
    schedule,
    planCellTap(schedule, { weekday: 1, rotationIndex: null, periodIndex: 0 }, draft, today),
  );
}

const CYCLES = [null, { unit: 'week', length: 2 }, { unit: 'day', length: 6 }];
const BESIDE_OTHERS = { startDate: null, previousTimetableId: null, isReminded: true };

/**
 * `apply` and `undo` return data or a `Result`. Only an edit with `canRemove` may remove a class or a timetable. Only
 * the timetable that `getChosenId` returns may have its reminders stopped or restarted.
 */
export const USER_EDITS = {
  addClass: createScheduleEdit((schedule, { draft }) => addSessions(schedule, [draft])),
  editClass: createScheduleEdit((schedule, { sessionId, draft }) =>
    updateSession(schedule, sessionId, draft, ['subject']),
  ),
  cancelClass: createScheduleEdit((schedule, { sessionId, date }) =>
    updateOverride(schedule, { sessionId, date }, { isCancelled: true }),
  ),
  addDaysOff: createScheduleEdit((schedule, { date }) => addDaysOff(schedule, buildDaysOff(date, addDays(date, 3)))),
  followDay: createScheduleEdit((schedule, { date, today }) =>
    updateDayOverride(schedule, date, { sourceDate: today }),
  ),
  tapQuickFillCell: createScheduleEdit(tapQuickFillCell, { canRemove: true }),
  movePeriods: createScheduleEdit(movePeriods, { canRemove: true }),
  changeRotation: createScheduleEdit(
    (schedule, { index, today }) => changeRotation(schedule, CYCLES[index % 3], DEFAULT_CONVERSION_OPTIONS, today),
    { canRemove: true },
  ),
  deleteClass: {
    canRemove: true,
    apply: ({ data, timetableId, sessionId, now }) => deleteSession(data, timetableId, sessionId, now),
    undo: (data, { timetableId, sessionId }) => restoreSession(data, timetableId, sessionId),
  },
  createTimetable: { apply: ({ data, now }) => startTimetable(data, createEmptyDraft('New'), BESIDE_OTHERS, now) },
  importSeparate: { apply: ({ data, receivedDraft, now }) => addImportedTimetable(data, receivedDraft, 'Child', now) },
  importNextTerm: {
    getChosenId: ({ timetableId }) => timetableId,
    apply: ({ data, receivedDraft, timetableId, date, now }) =>
      addOwnTimetable(
        data,
        receivedDraft,
        { ...BESIDE_OTHERS, startDate: date, previousTimetableId: timetableId },
        now,
      ),
  },
  importUpdate: {
    canRemove: true,
    apply: ({ data, timetable, receivedDraft }) => applyUpdate(data, planUpdate(timetable, receivedDraft), []),
    undo: (data, { timetable }, editedData) => undoUpdate(data, timetable, getTimetable(editedData, timetable.id)),
  },
  deleteTimetable: {
    canRemove: true,
    getChosenId: ({ timetable }) => timetable.handover?.timetableId,
    apply: ({ data, timetableId, today }) => deleteTimetable(data, timetableId, today),
    undo: (data, context) => restoreTimetable(data, context.data, context.timetableId, context.today),
  },
  switchTimetable: {
    apply: ({ data, index }) => activateTimetable(data, data.timetables[index % data.timetables.length].id),
  },
  setReminded: {
    getChosenId: ({ timetableId }) => timetableId,
    apply: ({ data, timetableId, index }) => applyReminderChoice(data, timetableId, index % 3 > 0),
  },
  startVacation: {
    getChosenId: ({ timetableId }) => timetableId,
    apply: ({ data, timetableId, today, date }) => setVacation(data, timetableId, today, date),
  },
  backUpAndRestore: {
    apply: ({ data, now, today }) => restoreBackup(data, decodeBackup(encodeBackup(data, now).value).value.data, today),
  },
};
