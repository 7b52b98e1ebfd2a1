import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Timetable } from '@/domain/timetable/app-data';
import { nameSchema } from '@/domain/timetable/schemas';
import { updateTimetable } from '@/domain/timetable/timetable-edits';
import { useAppStore } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';

import { NameFields } from './NameFields';

type RenameTimetableSheetProps = { timetable: Timetable; onClose: () => void };

export function RenameTimetableSheet({ timetable, onClose }: RenameTimetableSheetProps): ReactElement {
  const { t } = useTranslation();
  const { applyEdit } = useAppStore();
  const sheetRef = useRef<SheetRef>(null);
  const storedLabel = timetable.label ?? '';
  const [names, setNames] = useState({ name: timetable.name, label: storedLabel });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const name = nameSchema.safeParse(names.name).data;

  function saveNames(): void {
    setIsSubmitted(true);
    if (name === undefined) return;
    const label = nameSchema.safeParse(names.label).data ?? null;
    applyEdit((data) => updateTimetable(data, timetable.id, { name, label }));
    sheetRef.current?.close();
  }

  return (
    <Sheet
      ref={sheetRef}
      title={t('timetables.renameTitle')}
      footer={<Button label={t('common.save')} onPress={saveNames} />}
      hasUnsavedChanges={names.name !== timetable.name || names.label !== storedLabel}
      onClose={onClose}
    >
      <NameFields
        {...names}
        hasNameError={isSubmitted && name === undefined}
        onChange={(changes) => setNames({ ...names, ...changes })}
        onSubmit={saveNames}
      />
    </Sheet>
  );
}
