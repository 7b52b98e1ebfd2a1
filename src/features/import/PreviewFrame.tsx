import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { MAX_NAME_LENGTH } from '@/domain/limits';
import { nameSchema, type Timetable } from '@/domain/schemas';
import type { TimetableDraft } from '@/domain/timetable-draft';
import { Button } from '@/ui/Button';
import { Screen } from '@/ui/screen/Screen';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';
import { ScrollingFooter } from '@/ui/screen/ScrollingFooter';
import { TextField } from '@/ui/TextField';

import { DiscardGuard } from './DiscardGuard';
import { SaveDialog } from './SaveDialog';
import { useSaveDraft } from './use-save-draft';

const SAVE_LABEL_KEYS = { own: 'linkImport.preview.useAsOwn', imported: 'linkImport.preview.saveSeparate' } as const;

type PreviewFrameProps = PropsWithChildren<{
  /** The kind of timetable that the primary button saves. */
  defaultKind: Timetable['kind'];
  /** Returns the draft to save, or shows why it cannot be saved and returns null. */
  validateDraft: () => TimetableDraft | null;
  isDraftEdited?: boolean;
}>;

/** The screen around a previewed draft, with the label field and both ways to save it. */
export function PreviewFrame({
  defaultKind,
  validateDraft,
  isDraftEdited = false,
  children,
}: PreviewFrameProps): ReactElement {
  const { t } = useTranslation();
  const { saveAsOwn, saveAsImported, question, dismissQuestion, isSaved } = useSaveDraft();
  const [primaryKind, setPrimaryKind] = useState(defaultKind);
  const [label, setLabel] = useState('');
  const secondaryKind = primaryKind === 'own' ? 'imported' : 'own';

  function saveDraft(kind: Timetable['kind']): void {
    // The first press only reveals the label field.
    if (kind === 'imported' && primaryKind === 'own') return setPrimaryKind(kind);
    Keyboard.dismiss();
    const draft = validateDraft();
    if (!draft) return;
    if (kind === 'own') saveAsOwn(draft);
    else saveAsImported(draft, nameSchema.safeParse(label).data ?? null);
  }

  const footer = (
    <ScrollingFooter>
      {primaryKind === 'imported' && (
        <TextField
          autoFocus={defaultKind === 'own'}
          label={t('timetables.label')}
          placeholder={t('linkImport.preview.labelPlaceholder')}
          returnKeyType="done"
          maxLength={MAX_NAME_LENGTH}
          value={label}
          onChangeText={setLabel}
        />
      )}
      <View style={styles.buttons}>
        <Button label={t(SAVE_LABEL_KEYS[primaryKind])} onPress={() => saveDraft(primaryKind)} />
        <Button label={t(SAVE_LABEL_KEYS[secondaryKind])} variant="text" onPress={() => saveDraft(secondaryKind)} />
      </View>
    </ScrollingFooter>
  );
  return (
    <Screen header={<ScreenHeader title={t('linkImport.preview.title')} />} footer={footer}>
      {children}
      {question && <SaveDialog question={question} onDismiss={dismissQuestion} />}
      <DiscardGuard hasUnsavedChanges={!isSaved && (isDraftEdited || label !== '')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The text button has no fill, so its own padding serves as the footer's.
  buttons: { gap: 2, marginBottom: -8 },
});
