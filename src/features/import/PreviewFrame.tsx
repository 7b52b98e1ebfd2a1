import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { findLabeledTerm } from '@/domain/import/save-draft';
import { canUpdate, hasLikelyTarget } from '@/domain/import/update/update-targets';
import { getTimetableTitle } from '@/domain/text/timetable-text';
import type { Timetable, TimetableDraft } from '@/domain/timetable/app-data';
import { findPreviousTerm, findUnfilledTimetable } from '@/domain/timetable/new-timetable';
import { nameSchema } from '@/domain/timetable/schemas';
import { useAppStore } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { DiscardGuard } from '@/ui/DiscardGuard';
import { Screen } from '@/ui/screen/Screen';
import { ScreenHeader } from '@/ui/screen/ScreenHeader';
import { ScrollingFooter, useCanFitTallFooter } from '@/ui/screen/ScrollingFooter';
import { Sheet } from '@/ui/sheet/Sheet';
import { useColors } from '@/ui/theme/use-colors';

import { SaveControls } from './SaveControls';
import { TermStartSheet } from './TermStartSheet';
import { UpdateReview } from './UpdateReview';
import { useSaveDraft } from './use-save-draft';

type PreviewFrameProps = PropsWithChildren<{
  draft: TimetableDraft;
  /** The kind of timetable that the primary button saves. */
  defaultKind: Timetable['kind'];
  /** Returns true when `draft` can be saved, and otherwise shows the reason. Without it `draft` needs no review. */
  validateDraft?: () => boolean;
  isDraftEdited?: boolean;
}>;

/** The screen around a previewed draft, which saves it as a new timetable or as the update of a stored one. */
export function PreviewFrame({
  draft,
  defaultKind,
  validateDraft,
  isDraftEdited = false,
  children,
}: PreviewFrameProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const canFitFooter = useCanFitTallFooter();
  const { state } = useAppStore();
  // The data from when the screen opened, so that the choices do not change while it slides out after a save.
  const [data] = useState(() => state.getState().data);
  // Only a reviewed draft has a name that the user chose.
  const isReviewed = validateDraft !== undefined;
  const [updateOffer, setUpdateOffer] = useState<'pending' | 'shown' | 'declined'>(() =>
    !isReviewed && hasLikelyTarget(data, draft) ? 'shown' : 'pending',
  );
  const [openSheet, setOpenSheet] = useState<'controls' | 'ownTerm' | 'labeledTerm' | null>(null);
  const [labelText, setLabelText] = useState('');
  const label = nameSchema.safeParse(labelText).data ?? null;
  const draftSaver = useSaveDraft(draft);
  const previousTerm = findPreviousTerm(data);
  const labeledTerm = findLabeledTerm(data, draft, label);
  const unfilledTimetable = findUnfilledTimetable(data);

  /** Closes the inputs, and returns whether `draft` is valid. */
  function finishReview(): boolean {
    Keyboard.dismiss();
    setOpenSheet(null);
    return validateDraft?.() ?? true;
  }

  function saveDraft(kind: Timetable['kind']): void {
    if (!finishReview()) return;
    if (kind === 'imported' && labeledTerm) setOpenSheet('labeledTerm');
    else if (kind === 'imported') draftSaver.saveAsImported(label);
    else if (unfilledTimetable)
      draftSaver.saveInto(unfilledTimetable, isReviewed ? draft.name : unfilledTimetable.name);
    else if (previousTerm) setOpenSheet('ownTerm');
    else draftSaver.saveAsOwn();
  }

  function showUpdate(): void {
    if (finishReview()) setUpdateOffer('shown');
  }

  const controls = (
    <SaveControls
      defaultKind={unfilledTimetable ? 'own' : defaultKind}
      unfilledTitle={unfilledTimetable && getTimetableTitle(unfilledTimetable)}
      label={labelText}
      onChangeLabel={setLabelText}
      onSave={saveDraft}
      onUpdate={data.timetables.some(canUpdate) ? showUpdate : undefined}
    />
  );
  const isUpdateNext = updateOffer === 'pending' && hasLikelyTarget(data, draft);
  const footer = (
    <ScrollingFooter>
      {canFitFooter && !isUpdateNext ? (
        controls
      ) : (
        <Button label={t('linkImport.continue')} onPress={isUpdateNext ? showUpdate : () => setOpenSheet('controls')} />
      )}
    </ScrollingFooter>
  );

  return (
    <>
      {updateOffer === 'shown' ? (
        <UpdateReview
          data={data}
          draft={draft}
          onReplace={draftSaver.saveAsUpdate}
          onKeepBoth={() => setUpdateOffer('declined')}
        />
      ) : (
        <Screen header={<ScreenHeader title={t('linkImport.preview.title')} />} footer={footer}>
          <View style={[styles.content, { borderColor: colors.line }]}>{children}</View>
        </Screen>
      )}
      {openSheet === 'controls' && (
        <Sheet title={t('common.save')} onClose={() => setOpenSheet(null)}>
          {controls}
        </Sheet>
      )}
      {openSheet === 'ownTerm' && previousTerm && (
        <TermStartSheet
          draft={draft}
          previous={previousTerm}
          isReminded
          onSave={draftSaver.saveAsOwn}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'labeledTerm' && labeledTerm && (
        <TermStartSheet
          draft={draft}
          previous={labeledTerm}
          isReminded={data.settings.remindTimetableIds.includes(labeledTerm.id)}
          onSave={(options) => draftSaver.saveAsImported(label, options)}
          onClose={() => setOpenSheet(null)}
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
