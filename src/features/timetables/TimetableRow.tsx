import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { describeDayAtGlance } from '@/domain/text/day-glance';
import { joinText } from '@/domain/text/join-text';
import { describeTimetable, getTimetableTitle } from '@/domain/text/timetable-text';
import type { Timetable } from '@/domain/timetable/app-data';
import { useAppState } from '@/store/hooks';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { ListRow } from '@/ui/ListRow';
import { useIsLargeText } from '@/ui/use-font-scale';
import { useLocalizer } from '@/ui/use-localizer';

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
  const localizer = useLocalizer();
  const now = useAppState((state) => state.now);
  const isActive = useAppState(({ data }) => data.settings.activeTimetableId === timetable.id);
  const canDelete = useAppState(({ data }) => data.timetables.length > 1);
  const { name, label, schedule } = timetable;
  const title = getTimetableTitle(timetable);
  const rowProps = {
    title,
    description:
      isEditing || schedule.sessions.length === 0
        ? describeTimetable(timetable, t)
        : joinText([label && name, describeDayAtGlance(schedule, now, localizer)], '\n'),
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
      {canDelete && (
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
