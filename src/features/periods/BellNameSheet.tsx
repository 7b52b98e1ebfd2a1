import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_NAME_LENGTH } from '@/domain/timetable/limits';
import { nameSchema } from '@/domain/timetable/schemas';
import { Button } from '@/ui/Button';
import { Sheet, type SheetRef } from '@/ui/sheet/Sheet';
import { Text } from '@/ui/Text';
import { TextButton } from '@/ui/TextButton';
import { TextField } from '@/ui/TextField';

type BellNameSheetProps = {
  initialName: string;
  onRename: (name: string) => void;
  /** Called after the sheet has slid out, so that a second tap cannot delete another bell schedule. */
  onDelete: () => void;
  onClose: () => void;
};

export function BellNameSheet({ initialName, onRename, onDelete, onClose }: BellNameSheetProps): ReactElement {
  const { t } = useTranslation();
  const sheetRef = useRef<SheetRef>(null);
  const [text, setText] = useState(initialName);
  const isDeletedRef = useRef(false);
  const name = nameSchema.safeParse(text).data;

  function submitName(): void {
    if (name === undefined) return;
    if (name !== initialName) onRename(name);
    sheetRef.current?.close();
  }

  function requestDeletion(): void {
    isDeletedRef.current = true;
    sheetRef.current?.close();
  }

  function handleClose(): void {
    if (isDeletedRef.current) onDelete();
    onClose();
  }

  return (
    <Sheet
      ref={sheetRef}
      title={t('periods.other.title')}
      action={<TextButton icon={Trash} color="danger" label={t('common.delete')} onPress={requestDeletion} />}
      footer={<Button label={t('common.done')} onPress={submitName} />}
      hasUnsavedChanges={name !== initialName}
      onClose={handleClose}
    >
      <TextField
        size="large"
        label={t('periods.other.name')}
        value={text}
        maxLength={MAX_NAME_LENGTH}
        selectTextOnFocus
        error={name === undefined ? t('errors.nameRequired') : null}
        onChangeText={setText}
        onSubmitEditing={submitName}
      />
      <Text variant="caption" color="textSecondary">
        {t('periods.other.deleteHint')}
      </Text>
    </Sheet>
  );
}
