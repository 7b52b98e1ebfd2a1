import { convertDateToDay, getLocalDate } from '@/domain/time/date';
import { getMinuteOfDay, MILLISECONDS_PER_MINUTE, MINUTES_PER_DAY, MINUTES_PER_HOUR } from '@/domain/time/minutes';

import { findWidgetState, type WidgetState } from './lookup';
import type { WidgetCountdown, WidgetEntry, WidgetSnapshot } from './snapshot-format';

const PREVIEW_PHASES = ['beforeSchool', 'inClass', 'betweenClasses', 'done', 'noClasses'] as const;

export type PreviewName = 'now' | (typeof PREVIEW_PHASES)[number];

/** A still of the timer that the system runs in a placed widget. `progress` is the elapsed fraction, from 0 to 1. */
type PreviewTimer = WidgetCountdown & { digits: string; phrase: string; progress: number };

export type WidgetPreview = WidgetState & { name: PreviewName; minute: number; timer: PreviewTimer | null };

function createTimer(countdown: WidgetCountdown, minute: number): PreviewTimer {
  const { startMin, endMin, prefix, suffix } = countdown;
  const hours = Math.floor((endMin - minute) / MINUTES_PER_HOUR);
  const minutes = String((endMin - minute) % MINUTES_PER_HOUR);
  const digits = hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:00` : `${minutes}:00`;
  const progress = Math.max(0, (minute - startMin) / (endMin - startMin));
  return { ...countdown, digits, phrase: prefix + digits + suffix, progress };
}

function createPreview(
  snapshot: WidgetSnapshot,
  name: PreviewName,
  dayIndex: number,
  minute: number,
): WidgetPreview | null {
  const instantMs = ((snapshot.firstEpochDay + dayIndex) * MINUTES_PER_DAY + minute) * MILLISECONDS_PER_MINUTE;
  // `instantMs` is already on the wall clock.
  const state = findWidgetState(snapshot, { timetableId: null, instantMs, getOffsetMs: () => 0 });
  return (
    state && { ...state, name, minute, timer: state.entry.countdown && createTimer(state.entry.countdown, minute) }
  );
}

function getSampleMinute({ startMin, countdown }: WidgetEntry): number {
  return countdown ? Math.max(startMin, Math.floor((countdown.startMin + countdown.endMin) / 2)) : startMin;
}

function findPhasePreview(snapshot: WidgetSnapshot, phase: PreviewName, current: WidgetState): WidgetPreview | null {
  const { days, templates, closingEntries } = current.timetable;
  for (const [offset, { templateIndex, closingIndex }] of days.slice(current.dayIndex).entries()) {
    const entry = [...templates[templateIndex]!.entries, closingEntries[closingIndex]!].find(
      (candidate) => candidate.phase === phase && candidate.startMin < MINUTES_PER_DAY,
    );
    if (entry) return createPreview(snapshot, phase, current.dayIndex + offset, getSampleMinute(entry));
  }
  return null;
}

/** Returns the active timetable's state at `now`, then one for each phase that it reaches from today on. */
export function listWidgetPreviews(snapshot: WidgetSnapshot, now: Date): WidgetPreview[] {
  const dayIndex = convertDateToDay(getLocalDate(now)) - snapshot.firstEpochDay;
  const current = createPreview(snapshot, 'now', dayIndex, getMinuteOfDay(now));
  if (!current) return [];
  return [current, ...PREVIEW_PHASES.flatMap((phase) => findPhasePreview(snapshot, phase, current) ?? [])];
}
