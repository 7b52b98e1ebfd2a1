import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPresetLabel, isSamePreset, type SubjectPreset } from '@/domain/timetable/quick-fill/subject-presets';
import { useActiveSchedule } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { DiscardGuard } from '@/ui/DiscardGuard';

type UnusedSubjectsGuardProps = { presets: SubjectPreset[]; typedPresets: SubjectPreset[] };

/** Asks before leaving while one of `typedPresets` has no class, because only classes are stored. */
export function UnusedSubjectsGuard({ presets, typedPresets }: UnusedSubjectsGuardProps): ReactElement {
  const { t } = useTranslation();
  const { sessions } = useActiveSchedule();
  const labels = typedPresets
    .filter((preset) => !sessions.some((session) => isSamePreset(session, preset)))
    .map((preset) => getPresetLabel(preset, presets));
  return (
    <DiscardGuard
      hasUnsavedChanges={labels.length > 0}
      renderDialog={({ onDiscard, onCancel }) => (
        <Dialog
          title={t('quickFill.unused.title', { count: labels.length })}
          message={t('quickFill.unused.message', { subjects: labels.join(', ') })}
          onDismiss={onCancel}
        >
          <Button label={t('common.discard.cancel')} onPress={onCancel} />
          <Button label={t('quickFill.unused.confirm')} variant="secondary" onPress={onDiscard} />
        </Dialog>
      )}
    />
  );
}
