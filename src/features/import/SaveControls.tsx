import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Timetable } from '@/domain/timetable/app-data';
import { MAX_NAME_LENGTH } from '@/domain/timetable/limits';
import { Button } from '@/ui/Button';
import { TextField } from '@/ui/TextField';

type SaveControlsProps = {
  /** With `own`, the label field appears only after the user chooses a separate timetable. */
  defaultKind: Timetable['kind'];
  /** The title of the timetable without classes that takes the place of a new own one. */
  unfilledTitle?: string;
  label: string;
  onChangeLabel: (label: string) => void;
  onSave: (kind: Timetable['kind']) => void;
  /** Undefined when no stored timetable can be updated. */
  onUpdate?: () => void;
};

export function SaveControls({
  defaultKind,
  unfilledTitle,
  label,
  onChangeLabel,
  onSave,
  onUpdate,
}: SaveControlsProps): ReactElement {
  const { t } = useTranslation();
  const [isLabelShown, setIsLabelShown] = useState(defaultKind === 'imported');
  const ownButtonLabel = unfilledTitle
    ? t('linkImport.preview.fillEmpty', { title: unfilledTitle })
    : t('linkImport.preview.useAsOwn');
  const updateButton = onUpdate && <Button label={t('update.offer')} variant="text" onPress={onUpdate} />;

  if (!isLabelShown) {
    return (
      <View style={styles.buttons}>
        <Button label={ownButtonLabel} onPress={() => onSave('own')} />
        <View style={styles.textButtons}>
          <Button label={t('linkImport.preview.saveSeparate')} variant="text" onPress={() => setIsLabelShown(true)} />
          {updateButton}
        </View>
      </View>
    );
  }

  return (
    <>
      <TextField
        autoFocus={defaultKind === 'own'}
        label={t('timetables.label')}
        placeholder={t('linkImport.preview.labelPlaceholder')}
        returnKeyType="done"
        maxLength={MAX_NAME_LENGTH}
        value={label}
        onChangeText={onChangeLabel}
      />
      <View style={styles.buttons}>
        <Button label={t('linkImport.preview.saveSeparate')} onPress={() => onSave('imported')} />
        <View style={styles.textButtons}>
          {defaultKind === 'own' ? (
            <Button label={t('common.cancel')} variant="text" onPress={() => setIsLabelShown(false)} />
          ) : (
            <Button label={ownButtonLabel} variant="text" onPress={() => onSave('own')} />
          )}
          {updateButton}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The text button has no fill, so its own padding serves as the footer's.
  buttons: { gap: 2, marginBottom: -8 },
  textButtons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
