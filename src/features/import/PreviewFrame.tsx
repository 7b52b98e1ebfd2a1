import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { nameSchema, type Timetable } from '@/domain/schemas';
import type { TimetableDraft } from '@/domain/timetable-draft';
import { Button } from '@/ui/Button';
import { DiscardGuard } from '@/ui/DiscardGuard';
import { Screen } from '@/ui/screen/Screen';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';
import { ScrollingFooter, useCanFitTallFooter } from '@/ui/screen/ScrollingFooter';
import { Sheet } from '@/ui/sheet/Sheet';

import { SaveControls } from './SaveControls';
import { SaveDialog } from './SaveDialog';
import { useSaveDraft } from './use-save-draft';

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
  const canFitFooter = useCanFitTallFooter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [label, setLabel] = useState('');

  function saveDraft(kind: Timetable['kind']): void {
    Keyboard.dismiss();
    setIsSheetOpen(false);
    const draft = validateDraft();
    if (!draft) return;
    if (kind === 'own') saveAsOwn(draft);
    else saveAsImported(draft, nameSchema.safeParse(label).data ?? null);
  }

  const controls = <SaveControls defaultKind={defaultKind} label={label} onChangeLabel={setLabel} onSave={saveDraft} />;
  const footer = (
    <ScrollingFooter>
      {canFitFooter ? controls : <Button label={t('linkImport.continue')} onPress={() => setIsSheetOpen(true)} />}
    </ScrollingFooter>
  );
  return (
    <>
      <Screen header={<ScreenHeader title={t('linkImport.preview.title')} />} footer={footer}>
        <View style={styles.content}>{children}</View>
      </Screen>
      {isSheetOpen && (
        <Sheet title={t('common.save')} onClose={() => setIsSheetOpen(false)}>
          {controls}
        </Sheet>
      )}
      {question && <SaveDialog question={question} onDismiss={dismissQuestion} />}
      <DiscardGuard hasUnsavedChanges={!isSaved && (isDraftEdited || label !== '')} />
    </>
  );
}

const styles = StyleSheet.create({
  // An open keyboard can leave less height than the headings need.
  content: { flex: 1, overflow: 'hidden' },
});
