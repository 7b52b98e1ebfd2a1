import { useState } from 'react';

import type { ClassSession } from '@/domain/schedule/types';
import { getSubjectChanges, isSameSubject, type SubjectDetails } from '@/domain/timetable/subjects';

/** The choice to apply an edit to every class of `subject`. */
export type SubjectScope = { subject: string; hasChanges: boolean; isOn: boolean; setIsOn: (isOn: boolean) => void };

/** Returns null unless `session` is being edited and `sessions` has another class of its subject. */
export function useSubjectScope(
  sessions: ClassSession[],
  session: ClassSession | undefined,
  values: SubjectDetails,
): SubjectScope | null {
  const [choice, setChoice] = useState<boolean | null>(null);
  if (!session || !sessions.some(({ id, subject }) => id !== session.id && isSameSubject(subject, session.subject)))
    return null;

  const changes = getSubjectChanges(session, values);
  // A colour belongs to the subject. A new name, room or teacher is as often meant for one class only.
  const isOnByDefault = Object.keys(changes).every((field) => field === 'color');
  return {
    subject: session.subject,
    hasChanges: Object.keys(changes).length > 0,
    isOn: choice ?? isOnByDefault,
    setIsOn: setChoice,
  };
}
