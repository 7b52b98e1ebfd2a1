import type { ReactElement } from 'react';

import type { Candidate } from '@/domain/import/draft-review';
import { describeSlot } from '@/domain/import/session-slot';
import type { ClassSession, Schedule } from '@/domain/schedule/types';
import { useLocalizer } from '@/ui/use-localizer';

import { CheckboxRow } from './CheckboxRow';
import { ReviewList } from './ReviewList';

type SharedProps = { schedule: Schedule; onToggle: (session: ClassSession) => void };

function CandidateRow({ schedule, session, isSelected, onToggle }: SharedProps & Candidate): ReactElement {
  const localizer = useLocalizer();
  return (
    <CheckboxRow
      title={session.subject}
      description={describeSlot(schedule, session, localizer)}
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
