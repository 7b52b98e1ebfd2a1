import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OrphanPolicy } from '@/domain/timetable/periods/period-edits';
import type { ScreenProps } from '@/navigation/routes';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { DiscardGuard } from '@/ui/DiscardGuard';
import { ScreenFooter } from '@/ui/screen/ScreenContent';
import { CompactText } from '@/ui/Text';
import { useEditToast } from '@/ui/toast/use-edit-toast';

import { OrphanDialog } from './OrphanDialog';
import { PeriodsEditor } from './PeriodsEditor';
import { usePeriodsDraft } from './use-periods-draft';

const EFFECTS = ['moved', 'unheld', 'orphaned'] as const;

export function PeriodsScreen({ navigation, route }: ScreenProps<'Periods'>): ReactElement {
  const { t } = useTranslation();
  const showEditToast = useEditToast();
  const { continuesToQuickFill, newTimesDate } = route.params ?? {};
  const { draft, setDraft, bellDrafts, sessionCounts, hasChanges, isSaved, errorMessage, saveDraft } =
    usePeriodsDraft(newTimesDate);
  const [isOrphanDialogOpen, setIsOrphanDialogOpen] = useState(false);
  const effectsText = EFFECTS.filter((effect) => sessionCounts[effect] > 0)
    .map((effect) => t(`periods.effects.${effect}`, { count: sessionCounts[effect] }))
    .join('\n');

  // The screen leaves one render after the save, when `DiscardGuard` no longer blocks it.
  useEffect(() => {
    if (!isSaved) return;
    if (continuesToQuickFill) navigation.replace('QuickFill');
    else navigation.goBack();
  }, [isSaved, continuesToQuickFill, navigation]);

  function submitDraft(orphanPolicy: OrphanPolicy): void {
    setIsOrphanDialogOpen(false);
    const outcome = isSaved ? null : saveDraft(orphanPolicy);
    if (outcome && hasChanges && !continuesToQuickFill) showEditToast(outcome, t('periods.saved'));
  }

  const footer = (
    <ScreenFooter>
      {errorMessage !== null && <Banner message={errorMessage} />}
      {errorMessage === null && effectsText !== '' && (
        <CompactText aria-live="polite" variant="caption" color="textSecondary" align="center">
          {effectsText}
        </CompactText>
      )}
      <Button
        label={t(continuesToQuickFill ? 'periods.continue' : 'common.save')}
        onPress={() => (sessionCounts.orphaned > 0 ? setIsOrphanDialogOpen(true) : submitDraft('keepTime'))}
      />
    </ScreenFooter>
  );

  return (
    <>
      <PeriodsEditor
        initialId={bellDrafts.at(newTimesDate ? -1 : 0)!.id}
        draft={draft}
        bellDrafts={bellDrafts}
        footer={footer}
        onChange={setDraft}
      />
      {isOrphanDialogOpen && (
        <OrphanDialog
          count={sessionCounts.orphaned}
          onChoose={submitDraft}
          onCancel={() => setIsOrphanDialogOpen(false)}
        />
      )}
      <DiscardGuard hasUnsavedChanges={hasChanges && !isSaved} />
    </>
  );
}
