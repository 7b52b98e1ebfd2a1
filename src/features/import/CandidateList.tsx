import type { ReactElement } from 'react';

import type { Candidate } from '@/domain/import/draft-review';
import { describeSessions } from '@/domain/import/session-slot';
import type { ClassSession, Schedule } from '@/domain/schedule/types';
import { useToday } from '@/store/hooks';
import { useLocalizer } from '@/ui/use-localizer';

import { CheckboxRow } from './CheckboxRow';
import { ReviewList } from './ReviewList';

type SharedProps = { schedule: Schedule; onToggle: (session: ClassSession) => void };

function CandidateRow({ schedule, session, sessions, isSelected, onToggle }: SharedProps & Candidate): ReactElement {
  const localizer = useLocalizer();
  const today = useToday();
  return (
    <CheckboxRow
      title={session.subject}
      description={describeSessions(schedule, sessions, today, localizer)}
      color={session.color}
      isChecked={isSelected}
      onPress={() => onToggle(session)}
    />
  );
}

export function CandidateList({
  schedule,
  candidates,
  onToggle,
}: SharedProps & { candidates: Candidate[] }): ReactElement {
  return (
    <ReviewList
      data={candidates}
      keyExtractor={({ session }) => session.id}
      renderItem={({ item }) => <CandidateRow {...item} schedule={schedule} onToggle={onToggle} />}
    />
  );
}
