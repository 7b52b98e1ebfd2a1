import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SessionDraft } from '@/domain/schedule/types';
import { countRemovedSessions } from '@/domain/timetable/periods/rotation-edits';
import { ROTATION_WEEKS, type RotationWeek } from '@/domain/timetable/schemas';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';

type KeepWeekDialogProps = { sessions: SessionDraft[]; onKeep: (keptWeek: RotationWeek) => void; onCancel: () => void };

export function KeepWeekDialog({ sessions, onKeep, onCancel }: KeepWeekDialogProps): ReactElement {
  const { t } = useTranslation();
  const message = t('periods.rotation.keepMessage', {
    onlyInA: t('common.classCount', { count: countRemovedSessions(sessions, 'B') }),
    onlyInB: t('common.classCount', { count: countRemovedSessions(sessions, 'A') }),
  });
  return (
    <Dialog title={t('periods.rotation.keepTitle')} message={message} onDismiss={onCancel}>
      {ROTATION_WEEKS.map((letter) => (
        <Button
          key={letter}
          variant="secondary"
          label={t('periods.rotation.keep', { letter })}
          onPress={() => onKeep(letter)}
        />
      ))}
      <Button variant="text" label={t('common.cancel')} onPress={onCancel} />
    </Dialog>
  );
}
