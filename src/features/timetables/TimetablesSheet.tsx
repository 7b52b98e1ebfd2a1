import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import type { Timetable } from '@/domain/timetable/app-data';
import { activateTimetable } from '@/domain/timetable/settings-edits';
import type { ScreenProps } from '@/navigation/routes';
import { useActiveSchedule, useAppState, useAppStore } from '@/store/hooks';
import { ListRow } from '@/ui/ListRow';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';

import { CreateTimetableSheet } from './CreateTimetableSheet';
import { DeleteTimetableDialog } from './DeleteTimetableDialog';
import { RenameTimetableSheet } from './RenameTimetableSheet';
import { TimetableRow } from './TimetableRow';
import { useDeleteTimetable } from './use-delete-timetable';
import type { NewTimetableKind } from './use-new-timetable-form';

type OpenForm = { kind: 'rename' | 'delete'; timetable: Timetable } | { kind: 'create'; request: NewTimetableKind };

export function TimetablesSheet({ navigation }: ScreenProps<'Timetables'>): ReactElement {
  const { t } = useTranslation();
  const { applyEdit } = useAppStore();
  const timetables = useAppState((state) => state.data.timetables);
  const hasPeriods = useActiveSchedule().bellSchedules.length > 0;
  const deleteWithUndo = useDeleteTimetable();
  const sheetRef = useRef<SheetRef>(null);
  const [isEditing, setIsEditing] = useState(false);
  const [openForm, setOpenForm] = useState<OpenForm | null>(null);
  const sections = (['own', 'imported'] as const)
    .map((kind) => ({ kind, items: timetables.filter((timetable) => timetable.kind === kind) }))
    .filter(({ items }) => items.length > 0);

  function selectTimetable(timetableId: string): void {
    applyEdit((data) => activateTimetable(data, timetableId));
    sheetRef.current?.close();
  }

  function requestDeletion(timetable: Timetable): void {
    if (timetable.schedule.sessions.length > 0) setOpenForm({ kind: 'delete', timetable });
    else deleteWithUndo(timetable);
  }

  function confirmDeletion(timetable: Timetable): void {
    setOpenForm(null);
    deleteWithUndo(timetable);
  }

  function openQuickFill(): void {
    if (hasPeriods) navigation.replace('QuickFill');
    else navigation.replace('Periods', { continuesToQuickFill: true });
  }

  return (
    <>
      <Sheet
        ref={sheetRef}
        title={t('timetables.title')}
        action={
          <TextButton label={t(isEditing ? 'common.done' : 'common.edit')} onPress={() => setIsEditing(!isEditing)} />
        }
        onClose={navigation.goBack}
      >
        {sections.map(({ kind, items }) => (
          <View key={kind}>
            <Text role="heading" variant="caption" color="textSecondary">
              {t(`timetables.${kind}`)}
            </Text>
            {items.map((timetable) => (
              <TimetableRow
                key={timetable.id}
                timetable={timetable}
                isEditing={isEditing}
                onSelect={() => selectTimetable(timetable.id)}
                onRename={() => setOpenForm({ kind: 'rename', timetable })}
                onDuplicate={() => setOpenForm({ kind: 'create', request: { kind: 'duplicate', source: timetable } })}
                onDelete={() => requestDeletion(timetable)}
              />
            ))}
          </View>
        ))}
        <Divider />
        <View>
          <ListRow icon={Paintbrush} title={t('timetables.quickFill')} onPress={openQuickFill} />
          <ListRow icon={ListOrdered} title={t('timetables.periods')} onPress={() => navigation.replace('Periods')} />
          <ListRow
            icon={CalendarRange}
            title={t('schoolYear.title')}
            description={t('timetables.schoolYearHint')}
            onPress={() => navigation.replace('SchoolYear')}
          />
          <ListRow
            icon={Plus}
            title={t('timetables.newTitle')}
            onPress={() => setOpenForm({ kind: 'create', request: { kind: 'empty' } })}
          />
          <ListRow icon={ScanLine} title={t('timetables.import')} onPress={() => navigation.replace('Import')} />
        </View>
      </Sheet>
      {openForm?.kind === 'rename' && (
        <RenameTimetableSheet timetable={openForm.timetable} onClose={() => setOpenForm(null)} />
      )}
      {openForm?.kind === 'delete' && (
        <DeleteTimetableDialog
          timetable={openForm.timetable}
          onConfirm={() => confirmDeletion(openForm.timetable)}
          onCancel={() => setOpenForm(null)}
        />
      )}
      {openForm?.kind === 'create' && (
        <CreateTimetableSheet
          request={openForm.request}
          onCreate={() => sheetRef.current?.close()}
          onClose={() => setOpenForm(null)}
        />
      )}
    </>
  );
}
