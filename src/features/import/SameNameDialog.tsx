import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isSameName, listReplaceableTimetables } from '@/domain/import/save-draft';
import { getTimetableTitle } from '@/domain/text/timetable-text';
import { useAppState } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';

type SameNameDialogProps = {
  name: string;
  /** The label that the user typed. When a timetable already has it, replacing that one is the primary action. */
  label: string | null;
  onReplace: (timetableId: string) => void;
  onKeepBoth: () => void;
  onDismiss: () => void;
};

export function SameNameDialog({ name, label, onReplace, onKeepBoth, onDismiss }: SameNameDialogProps): ReactElement {
  const { t } = useTranslation();
  const data = useAppState((state) => state.data);
  const timetables = listReplaceableTimetables(data, name);
  const suggestedTimetable = timetables.find((timetable) => label && isSameName(getTimetableTitle(timetable), label));
  return (
    <Dialog
      title={t('linkImport.sameName.title', { name })}
      message={t('linkImport.sameName.message')}
      onDismiss={onDismiss}
    >
      {timetables.map((timetable) => (
        <Button
          key={timetable.id}
          label={t('linkImport.sameName.replace', { title: getTimetableTitle(timetable) })}
          variant={timetable === suggestedTimetable ? 'primary' : 'secondary'}
          onPress={() => onReplace(timetable.id)}
        />
      ))}
      <Button
        label={t('linkImport.sameName.keepBoth')}
        variant={suggestedTimetable ? 'secondary' : 'primary'}
        onPress={onKeepBoth}
      />
      <Button label={t('common.cancel')} variant="text" onPress={onDismiss} />
    </Dialog>
  );
}
