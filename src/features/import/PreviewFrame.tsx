import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Timetable, TimetableDraft } from '@/domain/timetable/app-data';
import { nameSchema } from '@/domain/timetable/schemas';
import { Button } from '@/ui/Button';
import { DiscardGuard } from '@/ui/DiscardGuard';
import { Screen } from '@/ui/screen/Screen';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';
import { ScrollingFooter, useCanFitTallFooter } from '@/ui/screen/ScrollingFooter';
import { Sheet } from '@/ui/sheet/Sheet';
import { useColors } from '@/ui/theme/use-colors';

import { MoveRemindersDialog } from './MoveRemindersDialog';
import { SameNameDialog } from './SameNameDialog';
import { SaveControls } from './SaveControls';
import { useSaveDraft } from './use-save-draft';

type PreviewFrameProps = PropsWithChildren<{
  draft: TimetableDraft;
  /** The kind of timetable that the primary button saves. */
  defaultKind: Timetable['kind'];
  /** Returns true when `draft` can be saved. Otherwise it shows the reason. */
  validateDraft?: () => boolean;
  isDraftEdited?: boolean;
}>;

/** The screen around a previewed draft, with the label field and both ways to save it. */
export function PreviewFrame({
  draft,
  defaultKind,
  validateDraft = () => true,
  isDraftEdited = false,
  children,
}: PreviewFrameProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const canFitFooter = useCanFitTallFooter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [labelText, setLabelText] = useState('');
  const label = nameSchema.safeParse(labelText).data ?? null;
  const draftSaver = useSaveDraft(draft, label);

  function saveDraft(kind: Timetable['kind']): void {
    Keyboard.dismiss();
    setIsSheetOpen(false);
    if (validateDraft()) draftSaver.requestSave(kind);
  }

  const controls = (
    <SaveControls defaultKind={defaultKind} label={labelText} onChangeLabel={setLabelText} onSave={saveDraft} />
  );
  const footer = (
    <ScrollingFooter>
      {canFitFooter ? controls : <Button label={t('linkImport.continue')} onPress={() => setIsSheetOpen(true)} />}
    </ScrollingFooter>
  );
  return (
    <>
      <Screen header={<ScreenHeader title={t('linkImport.preview.title')} />} footer={footer}>
        <View style={[styles.content, { borderColor: colors.line }]}>{children}</View>
      </Screen>
      {isSheetOpen && (
        <Sheet title={t('common.save')} onClose={() => setIsSheetOpen(false)}>
          {controls}
        </Sheet>
      )}
      {draftSaver.dialogName === 'moveReminders' && (
        <MoveRemindersDialog onSave={draftSaver.saveAsOwn} onDismiss={draftSaver.closeDialog} />
      )}
      {draftSaver.dialogName === 'sameName' && (
        <SameNameDialog
          name={draft.name}
          label={label}
          onReplace={draftSaver.saveAsReplacement}
          onKeepBoth={draftSaver.saveAsImported}
          onDismiss={draftSaver.closeDialog}
        />
      )}
      <DiscardGuard hasUnsavedChanges={!draftSaver.isSaved && (isDraftEdited || label !== null)} />
    </>
  );
}

const styles = StyleSheet.create({
  // An open keyboard can leave less height than the headings need.
  content: { flex: 1, borderBottomWidth: StyleSheet.hairlineWidth, overflow: 'hidden' },
});
