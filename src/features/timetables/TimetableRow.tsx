import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeTimetable, getTimetableTitle } from '@/domain/text/timetable-text';
import type { Timetable } from '@/domain/timetable/app-data';
import { useAppState } from '@/store/hooks';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';
import { useIsLargeText } from '@/ui/use-font-scale';

type TimetableRowProps = {
  timetable: Timetable;
  isEditing: boolean;
  onSelect: () => void;
  onRename: () => void;
  onDuplicate: () => void;
  onDelete: () => void;
};

export function TimetableRow({
  timetable,
  isEditing,
  onSelect,
  onRename,
  onDuplicate,
  onDelete,
}: TimetableRowProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const data = useAppState((state) => state.data);
  const isActive = data.settings.activeTimetableId === timetable.id;
  const title = getTimetableTitle(timetable);
  const rowProps = {
    title,
    description: describeTimetable(data, timetable, t),
    isEmphasized: isActive,
  };

  if (!isEditing) {
    return (
      <ListRow
        {...rowProps}
        role="radio"
        isChecked={isActive}
        trailing={isActive && <Icon icon={Check} color="accent" />}
        onPress={onSelect}
      />
    );
  }

  const actions = (
    <View style={styles.actions}>
      <IconButton icon={Pencil} size={20} label={t('timetables.renameAction', { title })} onPress={onRename} />
      <IconButton icon={Copy} size={20} label={t('timetables.duplicateAction', { title })} onPress={onDuplicate} />
      {data.timetables.length > 1 && (
        <IconButton
          icon={Trash}
          size={20}
          color="danger"
          label={t('timetables.deleteAction', { title })}
          onPress={onDelete}
        />
      )}
    </View>
  );
  return (
    <>
      <ListRow {...rowProps} trailing={!isLargeText && actions} />
      {isLargeText && actions}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginHorizontal: -12 },
});
